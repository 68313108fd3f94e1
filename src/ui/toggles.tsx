import checkIcon from '@iconify-icons/lucide/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { createStylesHook, RADIUS } from './theme';
import { Touchable } from './Touchable';

interface ToggleProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

/** The picture of a checkbox, for a row that is the control itself. */
export function CheckboxMark({ isChecked }: { isChecked: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.box, isChecked && styles.checked]}>
      {isChecked && <Icon icon={checkIcon} size={16} color="onAccent" />}
    </View>
  );
}

/** `label` is only read by screen readers. */
export function Checkbox({ label, isChecked, onChange }: ToggleProps): ReactNode {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={useStyles().touchTarget}
    >
      <CheckboxMark isChecked={isChecked} />
    </Touchable>
  );
}

/** The picture of a switch, for a row that is the control itself. */
export function SwitchMark({ isChecked }: { isChecked: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.track, isChecked && styles.checked]}>
      <View style={[styles.thumb, isChecked && styles.checkedThumb]} />
    </View>
  );
}

export function SwitchRow({
  label,
  description,
  leading,
  isChecked,
  onChange,
}: ToggleProps & { description?: string; leading?: ReactNode }): ReactNode {
  return (
    <ListRow
      role="switch"
      aria-checked={isChecked}
      title={label}
      subtitle={description}
      leading={leading}
      lineCount={0}
      trailing={<SwitchMark isChecked={isChecked} />}
      onPress={() => onChange(!isChecked)}
    />
  );
}

const useStyles = createStylesHook(({ colors, touchSize }) => ({
  touchTarget: {
    width: touchSize,
    height: touchSize,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  box: {
    width: 22,
    height: 22,
    borderRadius: 6,
    borderWidth: 2,
    borderColor: colors.textMuted,
    alignItems: 'center',
    justifyContent: 'center',
  },
  checked: { backgroundColor: colors.accent, borderColor: colors.accent },
  track: {
    width: 42,
    height: 26,
    padding: 2,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.textMuted,
  },
  thumb: { width: 18, height: 18, borderRadius: RADIUS.pill, backgroundColor: colors.textMuted },
  checkedThumb: { alignSelf: 'flex-end', backgroundColor: colors.onAccent },
}));
