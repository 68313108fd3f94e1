import scalesIcon from '@iconify-icons/game-icons/scales';
import type { ReactNode } from 'react';
import { ModePicker } from '../../features/player/ModePicker';
import type { Player } from '../../features/player/player';
import { PlayerNameField } from '../../features/player/PlayerNameField';
import { PlayerSuggestionList } from '../../features/player/PlayerSuggestionList';
import type { GameMode } from '../../game/gameModes';
import { useToolHost } from '../../host/ToolHost';
import { useToolHeader } from '../../host/useToolHeader';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Row } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import type { Side } from './compareRows';
import { PlayerSlot, SIDE_LABELS, SLOT_TEXT_PROPS } from './PlayerSlot';
import type { Matchup } from './useMatchup';

/** A window, a landscape screen and an open keyboard leave no room for the two slots. */
const MIN_SLOTS_SCREEN_HEIGHT = 400;

interface OpponentSearchProps {
  matchup: Matchup;
  side: Side;
  name: string;
  onChangeName: (side: Side, name: string) => void;
  onChangeMode: (mode: GameMode) => void;
  onSelect: (player: Player) => void;
  onCancel: (() => void) | undefined;
}

/** Asks for the player of one side. */
export function OpponentSearch({
  matchup,
  side,
  name,
  onChangeName,
  onChangeMode,
  onSelect,
  onCancel,
}: OpponentSearchProps): ReactNode {
  const { density, contentSize } = useToolHost();
  const hasSlots = density === 'regular' && contentSize.height >= MIN_SLOTS_SCREEN_HEIGHT;
  const draft = { name, mode: matchup.mode };
  const otherSide = side === 'left' ? 'right' : 'left';
  const otherName = matchup[otherSide];
  useToolHeader({
    onBack: onCancel,
    title: !hasSlots && otherName ? `${otherName} vs…` : undefined,
  });

  function renderSlot(slotSide: Side): ReactNode {
    const idleDetail = matchup[slotSide] === undefined ? 'Not chosen' : 'Tap to change';
    return (
      <PlayerSlot
        side={slotSide}
        name={matchup[slotSide]}
        detail={slotSide === side ? 'Choose below' : idleDetail}
        isActive={slotSide === side}
        onPress={() => onChangeName(slotSide, '')}
      />
    );
  }

  const header = (
    <>
      {hasSlots && (
        <Row>
          {renderSlot('left')}
          <Text variant="smallStrong" color="textMuted" {...SLOT_TEXT_PROPS}>
            vs
          </Text>
          {renderSlot('right')}
        </Row>
      )}
      <PlayerNameField
        label={SIDE_LABELS[side]}
        name={name}
        isSearching
        onChangeName={(nextName) => onChangeName(side, nextName)}
        onSubmit={() => onSelect(draft)}
      >
        <ModePicker mode={matchup.mode} onSelect={onChangeMode} />
      </PlayerNameField>
    </>
  );
  return (
    <Screen header={header}>
      <PlayerSuggestionList
        draft={draft}
        excludedName={otherName}
        onSelect={onSelect}
        footer={
          !hasSlots &&
          otherName !== undefined && (
            <Button
              variant="text"
              label={`Change ${otherName}`}
              onPress={() => onChangeName(otherSide, '')}
            />
          )
        }
        emptyState={
          <EmptyState
            icon={scalesIcon}
            title={otherName ? `Who’s up against ${otherName}?` : 'Compare two players'}
            message="Type a name to see who leads in every skill, boss and minigame."
          />
        }
      />
    </Screen>
  );
}
