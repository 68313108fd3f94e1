import { array, boolean, mixed, number, object } from 'yup';
import { defineDocument, readDocument, updateDocument } from '../features/storage/document';
import type { ToolId } from '../host/toolRoutes';
import type { Runtime } from '../services/runtime';
import { isToolId } from '../tools/toolRegistry';
import { getOverlayStore, type SavedWindow } from './overlayStore';
import type { BubblePosition } from './windowGeometry';

const dpSchema = number().required();
const placementSchema = object({
  bounds: object({ x: dpSchema, y: dpSchema, width: dpSchema, height: dpSchema }).required(),
  bubble: object({
    edge: mixed<BubblePosition['edge']>().oneOf(['left', 'right']).required(),
    y: dpSchema,
  }).required(),
}).optional();

const savedWindowSchema = object({
  toolId: mixed<ToolId>(isToolId).nullable().defined(),
  isCollapsed: boolean().required(),
  slotIndex: number().required(),
  placements: object({ portrait: placementSchema, landscape: placementSchema }).required(),
});

interface OverlayLayout {
  /** What the Home toggle restores. */
  windows: SavedWindow[];
  /** The last closed window of each tool, so that it reopens where it was. */
  closedWindows: SavedWindow[];
}

export const overlayLayoutDocument = defineDocument<OverlayLayout>({
  name: 'overlay-layout',
  version: 1,
  schema: object({
    windows: array(savedWindowSchema).required(),
    closedWindows: array(savedWindowSchema).required(),
  }).required(),
  defaultValue: { windows: [], closedWindows: [] },
});

function toSavedWindow({ toolId, isCollapsed, slotIndex, placements }: SavedWindow): SavedWindow {
  return { toolId, isCollapsed, slotIndex, placements };
}

/** Saves the open windows. A window that leaves the layout keeps its position in `closedWindows`. */
export function saveLayout(runtime: Runtime): void {
  const windows = getOverlayStore(runtime).getState().windows.map(toSavedWindow);
  const previousLayout = readDocument(runtime, overlayLayoutDocument);
  const closedWindows = [...previousLayout.windows, ...previousLayout.closedWindows].filter(
    ({ toolId }) => toolId !== null && !windows.some((openWindow) => openWindow.toolId === toolId),
  );
  updateDocument(runtime, overlayLayoutDocument, { windows, closedWindows });
}

export function findSavedWindow(runtime: Runtime, toolId: ToolId): SavedWindow | undefined {
  const { windows, closedWindows } = readDocument(runtime, overlayLayoutDocument);
  return [...windows, ...closedWindows].find((savedWindow) => savedWindow.toolId === toolId);
}
