import refreshIcon from '@iconify-icons/lucide/refresh-cw';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import type { PlayerUpdate } from './usePlayerUpdate';

export function UpdateButton({ update }: { update: PlayerUpdate }): ReactNode {
  const { isCompact } = useTheme();
  const { requestUpdate, isPending, cooldownSeconds } = update;
  const isCoolingDown = cooldownSeconds > 0;
  const label = isCoolingDown ? `Update in ${cooldownSeconds} s` : 'Update';

  if (!isCompact) {
    return (
      <Button
        label={label}
        variant={isCoolingDown ? 'secondary' : 'primary'}
        icon={isCoolingDown ? undefined : refreshIcon}
        isBusy={isPending}
        disabled={isCoolingDown}
        onPress={requestUpdate}
      />
    );
  }
  if (isCoolingDown) {
    return (
      <Text aria-label={label} variant="small" color="textMuted" style={styles.countdown}>
        {`${cooldownSeconds} s`}
      </Text>
    );
  }
  return (
    <IconButton
      icon={refreshIcon}
      label={label}
      color="accent"
      disabled={isPending}
      onPress={requestUpdate}
    />
  );
}

const styles = StyleSheet.create({ countdown: { minWidth: 32, marginLeft: 8 } });
