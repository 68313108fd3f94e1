import type { ReactNode } from 'react';
import type { Player } from '../../features/player/player';
import { recordPlayerLookup } from '../../features/player/recentPlayers';
import { defineToolState, useToolState } from '../../features/storage/toolState';
import type { ToolProps } from '../../host/toolRoutes';
import { useRuntime } from '../../services/runtime';
import type { Side } from './compareRows';
import { Comparison } from './Comparison';
import { getSharedMode } from './getSharedMode';
import { OpponentSearch } from './OpponentSearch';
import { useMatchup } from './useMatchup';

/** The name that is being typed, by route, because two screens can be mounted at once. */
const draftsState = defineToolState<Record<string, { side: Side; name: string } | undefined>>({});

export function CompareTool({ params }: ToolProps<'compare'>): ReactNode {
  const runtime = useRuntime();
  const [matchup, setMatchup] = useMatchup(params);
  const [drafts, setDrafts] = useToolState(draftsState);
  const { left, right, mode } = matchup;
  // A change of mode rewrites the parameters, but keeps the names that they resolve to.
  const routeKey = JSON.stringify([params.name === undefined, left, right]);
  const draft = drafts[routeKey];
  const editName = (side: Side, name = ''): void => setDrafts({ [routeKey]: { side, name } });
  const clearDraft = (): void => setDrafts({ [routeKey]: undefined });

  if (draft === undefined && left !== undefined && right !== undefined) {
    return (
      <Comparison
        players={{ left: { name: left, mode }, right: { name: right, mode } }}
        onChangePlayer={editName}
        onChangeMode={(nextMode) => setMatchup({ ...matchup, mode: nextMode })}
      />
    );
  }

  const side = draft?.side ?? (left === undefined ? 'left' : 'right');
  const otherName = side === 'left' ? right : left;

  function selectPlayer(typedPlayer: Player): void {
    const player = recordPlayerLookup(runtime, typedPlayer);
    clearDraft();
    const nextMode = otherName ? (getSharedMode(mode, player.mode) ?? mode) : player.mode;
    setMatchup({ ...matchup, [side]: player.name, mode: nextMode });
  }

  return (
    <OpponentSearch
      // Each side starts with an empty field and no error.
      key={side}
      matchup={matchup}
      side={side}
      name={draft?.name ?? ''}
      onChangeName={editName}
      onChangeMode={(nextMode) => setMatchup({ ...matchup, mode: nextMode })}
      onSelect={selectPlayer}
      onCancel={left !== undefined && right !== undefined ? clearDraft : undefined}
    />
  );
}
