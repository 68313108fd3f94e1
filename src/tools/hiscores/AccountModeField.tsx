import scanSearchIcon from '@iconify-icons/lucide/scan-search';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ModePicker } from '../../features/player/ModePicker';
import type { Player } from '../../features/player/player';
import { describeServiceError } from '../../features/query/describeServiceError';
import { GAME_MODE_NAMES, type GameMode } from '../../game/gameModes';
import { useServices } from '../../services/runtime';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Fill, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { SPACING, useTheme } from '../../ui/theme';
import { detectAccountMode } from './detectAccountMode';

function DetectionResult({
  detection,
}: {
  detection: UseMutationResult<GameMode | null, Error, void>;
}): ReactNode {
  if (detection.isError) {
    const message = `Hiscores unavailable. ${describeServiceError(detection.error)}`;
    return <Banner tone="negative" message={message} />;
  }
  if (!detection.isSuccess) return null;
  if (detection.data === null) {
    return <Banner tone="warning" message="No account has this name. Check the spelling." />;
  }
  return <Banner tone="positive" message={`Detected: ${GAME_MODE_NAMES[detection.data]}`} />;
}

interface AccountModeFieldProps {
  player: Player;
  /** Shows the name's error, if any, and returns whether the name is valid. */
  validateName: () => boolean;
  onChangeMode: (mode: GameMode) => void;
}

/** Give it the name as its `key`: a remount discards the detection of an earlier name. */
export function AccountModeField({
  player,
  validateName,
  onChangeMode,
}: AccountModeFieldProps): ReactNode {
  const { hiscoresApi } = useServices();
  const { isCompact } = useTheme();
  const detection = useMutation({ mutationFn: () => detectAccountMode(hiscoresApi, player.name) });

  function detectMode(): void {
    if (!validateName()) return;
    detection.mutate(undefined, { onSuccess: (mode) => mode && onChangeMode(mode) });
  }

  return (
    <>
      <View style={styles.field}>
        {!isCompact && (
          <Text variant="smallStrong" color="textMuted">
            Account type
          </Text>
        )}
        <Row>
          <Fill>
            <ModePicker mode={player.mode} onSelect={onChangeMode} />
          </Fill>
          <Button
            variant="secondary"
            icon={scanSearchIcon}
            label="Detect"
            aria-label="Detect the account type"
            isBusy={detection.isPending}
            onPress={detectMode}
          />
        </Row>
      </View>
      <DetectionResult detection={detection} />
    </>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACING.xs } });
