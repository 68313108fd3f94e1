import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  saveDefaultPlayer,
  setDefaultPlayer,
  useDefaultPlayer,
} from '../../features/player/defaultPlayer';
import { type Player } from '../../features/player/player';
import { MAX_NAME_INPUT_LENGTH } from '../../features/player/PlayerNameField';
import { defineToolState, useToolState } from '../../features/storage/toolState';
import { cleanPlayerName, getPlayerNameError } from '../../game/playerName';
import { useToolHost } from '../../host/ToolHost';
import { useToolHeader } from '../../host/useToolHeader';
import { useRuntime } from '../../services/runtime';
import { useHasTwoPanes } from '../../ui/adaptiveLayout';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/layout';
import { Screen, ScrollBody } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { useTheme } from '../../ui/theme';
import { AccountModeField } from './AccountModeField';

const EMPTY_PLAYER: Player = { name: '', mode: 'normal' };

const formState = defineToolState<{ draft: Player | null }>({ draft: null });

/** Sets, changes or clears the default player. */
export function DefaultPlayerForm(): ReactNode {
  const runtime = useRuntime();
  const { navigateBack, requestConfirmation } = useToolHost();
  const { isCompact } = useTheme();
  const isLandscape = useHasTwoPanes();
  const defaultPlayer = useDefaultPlayer();
  const [{ draft }, setState] = useToolState(formState);
  const [isErrorShown, setIsErrorShown] = useState(false);
  const player = draft ?? defaultPlayer ?? EMPTY_PLAYER;
  const nameError = getPlayerNameError(player.name);
  useToolHeader({ title: 'Your player' });

  function validateName(): boolean {
    setIsErrorShown(true);
    return nameError === null;
  }

  function closeForm(): void {
    setState({ draft: null });
    navigateBack();
  }

  function savePlayer(): void {
    if (!validateName()) return;
    saveDefaultPlayer(runtime, { ...player, name: cleanPlayerName(player.name) });
    closeForm();
  }

  async function removePlayer(name: string): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Stop using ${name}?`,
      message: 'Their quests, diaries and goals stay saved for when you set them again.',
      confirmLabel: 'Stop using',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    setDefaultPlayer(runtime, null);
    closeForm();
  }

  const buttons = (
    <Row>
      {defaultPlayer && (
        <Button
          variant="destructive"
          label="Remove"
          onPress={() => void removePlayer(defaultPlayer.name)}
          style={styles.button}
        />
      )}
      <Button label="Save" onPress={savePlayer} style={styles.button} />
    </Row>
  );

  return (
    <Screen footer={buttons}>
      <ScrollBody>
        {!isCompact && !isLandscape && (
          <Text color="textMuted">
            Calculators, diaries and quests fill in this player’s levels from the public hiscores.
            No password is needed.
          </Text>
        )}
        <TextField
          label="Player name"
          isLabelVisible={!isCompact}
          placeholder="Your name in the game"
          value={player.name}
          error={isErrorShown ? nameError : null}
          maxLength={MAX_NAME_INPUT_LENGTH}
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="done"
          onChangeText={(name) => setState({ draft: { ...player, name } })}
        />
        <AccountModeField
          key={player.name}
          player={player}
          validateName={validateName}
          onChangeMode={(mode) => setState({ draft: { ...player, mode } })}
        />
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
