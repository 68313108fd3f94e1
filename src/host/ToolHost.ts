import { createContext, useContext, type ReactNode } from 'react';
import type { AppDestination, ToolRoute } from './toolRoutes';

/** An icon module of `@iconify-icons/lucide` or `@iconify-icons/game-icons`. */
export interface IconData {
  body: string;
  width?: number;
  height?: number;
}

export interface Size {
  width: number;
  height: number;
}

export type Density = 'regular' | 'compact';

export interface ConfirmationRequest {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface ChoiceOption<Value> {
  value: Value;
  label: string;
  description?: string;
  leading?: ReactNode;
}

export interface ChoiceRequest<Value> {
  title: string;
  options: readonly ChoiceOption<Value>[];
  selectedValue?: Value;
}

export interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

export interface Dialogs {
  /** Resolves to false when the dialog is dismissed. */
  requestConfirmation: (request: ConfirmationRequest) => Promise<boolean>;
  /** Resolves to null when the dialog is dismissed. */
  requestChoice: <Value>(request: ChoiceRequest<Value>) => Promise<Value | null>;
  showToast: (toast: Toast) => void;
}

export interface HeaderAction {
  icon: IconData;
  label: string;
  isActive?: boolean;
  onPress: () => void;
}

export interface ToolHeader {
  title?: string;
  /** Only the full screen has room for it; a tool shows it inline at compact density. */
  action?: HeaderAction;
  /** Replaces the back navigation, for a tool with a history of its own. */
  onBack?: () => void;
  /**
   * The size of a floating window while this screen is in front, title bar included. An omitted
   * dimension stays as the player set it.
   */
  windowSize?: Partial<Size>;
}

/** Everything that a tool may ask of its surroundings, on the full screen or in a window. */
export interface ToolHost extends Dialogs {
  density: Density;
  /** The area below the header, in dp. */
  contentSize: Size;
  /** False while the screen is collapsed, covered or in a background app. */
  isVisible: boolean;
  navigateToTool: (route: ToolRoute, mode?: 'push' | 'replace') => void;
  navigateBack: () => void;
  /** Returns to the first screen of the current tool. */
  navigateToToolRoot: () => void;
  /** Opens the in-app browser from the full screen, and the Wiki tool's WebView in a window. */
  openUrl: (url: string) => void;
  /** Shows `destination` in the full app, bringing the app to the front from a window. */
  openApp: (destination: AppDestination) => void;
  /** Called by `useToolHeader`. */
  setHeader: (header: ToolHeader) => void;
  /** Called by text inputs: a window takes key input from the game only while one has focus. */
  setKeyboardFocus: (isFocused: boolean) => void;
}

export const ToolHostContext = createContext<ToolHost | null>(null);

export function useToolHost(): ToolHost {
  const host = useContext(ToolHostContext);
  if (host === null) throw new Error('useToolHost() requires a ToolHostContext provider');
  return host;
}
