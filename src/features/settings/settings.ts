import { boolean, mixed, number, object, string } from 'yup';
import { GAME_MODES, type GameMode } from '../../game/gameModes';
import { defineDocument } from '../storage/document';

export const MIN_OVERLAY_OPACITY = 30;
export const MAX_OVERLAY_OPACITY = 100;

export type ThemePreference = 'system' | 'dark' | 'light';

export interface Settings {
  /** Changed only through `setDefaultPlayer`, which also moves per-player data. */
  defaultPlayer: string | null;
  defaultMode: GameMode;
  /** In percent. It applies to a window's background, not to its text. */
  overlayOpacity: number;
  timerSound: boolean;
  theme: ThemePreference;
}

export const settingsDocument = defineDocument<Settings>({
  name: 'settings',
  version: 1,
  schema: object({
    defaultPlayer: string().nullable().defined(),
    defaultMode: mixed<GameMode>().oneOf(GAME_MODES).required(),
    overlayOpacity: number().integer().min(MIN_OVERLAY_OPACITY).max(MAX_OVERLAY_OPACITY).required(),
    timerSound: boolean().required(),
    theme: mixed<ThemePreference>().oneOf(['system', 'dark', 'light']).required(),
  }).required(),
  defaultValue: {
    defaultPlayer: null,
    defaultMode: 'normal',
    overlayOpacity: 90,
    timerSound: true,
    theme: 'system',
  },
});
