import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Size } from '../host/ToolHost';
import type { AppDestination, ToolId, ToolRoute } from '../host/toolRoutes';
import type { DisplayArea, Orientation } from '../services/OverlayService';
import type { Runtime } from '../services/runtime';
import type { Placement } from './windowGeometry';

/** The part of a window that survives a stop of the overlay. */
export interface SavedWindow {
  /** Null until the player picks a tool in the switcher. */
  toolId: ToolId | null;
  isCollapsed: boolean;
  /** Selects the default position in an orientation that has no placement yet. */
  slotIndex: number;
  placements: Partial<Record<Orientation, Placement>>;
}

export interface FloatingWindow extends SavedWindow {
  /** New for every opening, because a native surface cannot be reused. */
  id: string;
  openedAtMs: number;
  isSwitcherOpen: boolean;
  /** The dimensions that the front screen asked for. They are never saved. */
  sizeOverride: Partial<Size>;
  /** True while the bubble shows a countdown, which keeps frame callbacks running. */
  hasCountdown: boolean;
}

export interface StackEntry {
  key: string;
  route: ToolRoute;
}

/** `restore` opens the saved layout. */
export type WindowRequest = ToolRoute | 'restore';

export interface OverlayState {
  /** In opening order, which is also the stacking order. A tool has at most one window. */
  windows: readonly FloatingWindow[];
  /** Each tool's screens, the front one last. A stack outlives a switch to another tool. */
  stacks: Partial<Record<ToolId, readonly StackEntry[]>>;
  displayArea: DisplayArea | null;
  /** Waits while the player is on the system's permission page. */
  pendingRequest: WindowRequest | null;
  /** Waits for the main root, which may not be mounted when a window asks for it. */
  pendingDestination: AppDestination | null;
}

function createOverlayStore(): StoreApi<OverlayState> {
  return createStore<OverlayState>(() => ({
    windows: [],
    stacks: {},
    displayArea: null,
    pendingRequest: null,
    pendingDestination: null,
  }));
}

export function getOverlayStore(runtime: Runtime): StoreApi<OverlayState> {
  return runtime.getSingleton(createOverlayStore);
}

export function findWindow(runtime: Runtime, windowId: string): FloatingWindow | undefined {
  return getOverlayStore(runtime)
    .getState()
    .windows.find(({ id }) => id === windowId);
}

export function updateWindow(
  runtime: Runtime,
  windowId: string,
  changes: Partial<FloatingWindow>,
): void {
  getOverlayStore(runtime).setState(({ windows }) => ({
    windows: windows.map((floatingWindow) =>
      floatingWindow.id === windowId ? { ...floatingWindow, ...changes } : floatingWindow,
    ),
  }));
}
