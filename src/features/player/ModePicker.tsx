import type { ReactNode } from 'react';
import { GAME_MODE_NAMES, GAME_MODES, type GameMode } from '../../game/gameModes';
import { Picker } from '../../ui/Picker';
import { ModeIcon } from './ModeIcon';

const MODE_OPTIONS = GAME_MODES.map((mode) => ({
  value: mode,
  label: GAME_MODE_NAMES[mode],
  leading: <ModeIcon mode={mode} />,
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
