import userCheckIcon from '@iconify-icons/lucide/user-round-check';
import usersIcon from '@iconify-icons/lucide/users-round';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  renamePlayer,
  saveDefaultPlayer,
  setDefaultPlayer,
  useDefaultPlayer,
} from '../../features/player/defaultPlayer';
import { type Player } from '../../features/player/player';
import { MAX_NAME_INPUT_LENGTH } from '../../features/player/PlayerNameField';
import { hasProgress } from '../../features/player/playerProgress';
import { defineDrafts, useDraft } from '../../features/storage/useDraft';
import { renameTimerPlayer } from '../../features/timers/timerActions';
import { GAME_MODE_NAMES } from '../../game/gameModes';
import { cleanPlayerName, getPlayerNameError } from '../../game/playerName';
import { useToolHost, type ChoiceRequest } from '../../host/ToolHost';
import { useToolHeader } from '../../host/useToolHeader';
import { useRuntime } from '../../services/runtime';
import { useHasTwoPanes } from '../../ui/adaptiveLayout';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/layout';
import { Screen, ScrollBody } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { useTheme } from '../../ui/theme';
import { AccountModeField } from './AccountModeField';

const EMPTY_PLAYER: Player = { name: '', mode: 'normal' };

const playerDrafts = defineDrafts<Player>();

function createRenameRequest({ name, mode }: Player): ChoiceRequest<'rename' | 'switch'> {
  return {
    title: 'Is this the same character?',
    options: [
      {
        value: 'rename',
        leading: <Icon icon={userCheckIcon} color="accent" />,
        label: 'Yes, keep my progress',
        description: 'Moves your quests, diaries and goals',
      },
      {
        value: 'switch',
        leading: <Icon icon={usersIcon} />,
        label: 'No, another character',
        description: `Progress stays with ${name} (${GAME_MODE_NAMES[mode]})`,
      },
    ],
  };
}

/** Sets, changes or clears the default player. */
export function DefaultPlayerForm(): ReactNode {
  const runtime = useRuntime();
  const { navigateBack, requestChoice, requestConfirmation } = useToolHost();
  const { isCompact } = useTheme();
  const isLandscape = useHasTwoPanes();
  const defaultPlayer = useDefaultPlayer();
  const {
    draft: player,
    updateDraft,
    clearDraft,
    leave,
  } = useDraft(playerDrafts, 'default', defaultPlayer ?? EMPTY_PLAYER);
  const [isErrorShown, setIsErrorShown] = useState(false);
  const nameError = getPlayerNameError(player.name);
  useToolHeader({ title: 'Your player', onBack: leave });

  function validateName(): boolean {
    setIsErrorShown(true);
    return nameError === null;
  }

  function closeForm(): void {
    clearDraft();
    navigateBack();
  }

  async function savePlayer(): Promise<void> {
    if (!validateName()) return;
    const savedPlayer = { ...player, name: cleanPlayerName(player.name) };
    // A corrected typo or an in-game name change must not leave the progress behind.
    if (
      defaultPlayer &&
      hasProgress(runtime, defaultPlayer) &&
      !hasProgress(runtime, savedPlayer)
    ) {
      const choice = await requestChoice(createRenameRequest(defaultPlayer));
      if (choice === null) return;
      if (choice === 'rename') {
        renamePlayer(runtime, defaultPlayer, savedPlayer);
        renameTimerPlayer(runtime, defaultPlayer, savedPlayer);
      }
    }
    saveDefaultPlayer(runtime, savedPlayer);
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
      <Button label="Save" onPress={() => void savePlayer()} style={styles.button} />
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
          onChangeText={(name) => updateDraft({ name })}
        />
        <AccountModeField
          key={player.name}
          player={player}
          validateName={validateName}
          onChangeMode={(mode) => updateDraft({ mode })}
        />
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
