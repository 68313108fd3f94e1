import listIcon from '@iconify-icons/lucide/list-ordered';
import type { ReactNode } from 'react';
import { GAME_MODE_NAMES, GAME_MODES, type GameMode } from '../../game/gameModes';
import { Picker } from '../../ui/Picker';
import { GameIcon } from '../icons/GameIcon';

/** The modes that have a sprite. */
const MODE_IMAGE_IDS: Partial<Record<GameMode, string>> = {
  normal: 'normal',
  ironman: 'ironman',
  hardcore: 'hardcore_ironman',
  ultimate: 'ultimate_ironman',
  deadman: 'deadman',
  seasonal: 'seasonal',
};

const MODE_OPTIONS = GAME_MODES.map((mode) => ({
  value: mode,
  label: GAME_MODE_NAMES[mode],
  leading: <GameIcon kind="modes" id={MODE_IMAGE_IDS[mode] ?? null} fallbackIcon={listIcon} />,
}));

interface ModePickerProps {
  mode: GameMode;
  onSelect: (mode: GameMode) => void;
}

export function ModePicker({ mode, onSelect }: ModePickerProps): ReactNode {
  return (
    <Picker label="Game mode" options={MODE_OPTIONS} selectedValue={mode} onSelect={onSelect} />
  );
}
