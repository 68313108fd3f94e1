import type { ComponentType } from 'react';
import type { IconData, Size } from '../host/ToolHost';
import type { ToolId, ToolProps } from '../host/toolRoutes';

export type ToolGroupId = 'account' | 'adventure' | 'calculators' | 'everyday';

export interface Countdown {
  /** At most four characters, such as `42m`. */
  label: string;
  /** The elapsed share, from 0 to 1. */
  fraction: number;
}

export interface ToolDescriptor<Id extends ToolId = ToolId> {
  id: Id;
  title: string;
  /** The label of the Home tile, where the title is too long. */
  shortTitle?: string;
  group: ToolGroupId;
  icon: IconData;
  /** Enlarges an icon that has wide padding. */
  iconScale?: number;
  /** Window sizes in dp, with the 40 dp title bar. */
  defaultSize: Size;
  minSize: Size;
  /** Evaluates the tool's screens. Home must never call it. */
  loadComponent: () => ComponentType<ToolProps<Id>>;
  /** A hook for the countdown that the bubble and the Home tile show. */
  useCountdown?: () => Countdown | null;
}

/** Covers 23% of a landscape phone. */
export const DEFAULT_WINDOW_SIZE: Size = { width: 320, height: 240 };
export const MIN_WINDOW_SIZE: Size = { width: 280, height: 200 };
