import { useToolHost } from '../../host/ToolHost';
import { useRuntime } from '../../services/runtime';
import { defineToolState, useToolState } from '../storage/toolState';
import { useDefaultPlayer } from './defaultPlayer';
import { parseModeParam, parsePlayerParams } from './parsePlayerParams';
import type { Player } from './player';
import { recordPlayerLookup } from './recentPlayers';

type LookupToolId = 'hiscores' | 'tracker';

/** By route, because two screens of one tool can be mounted at once. */
const draftsState = defineToolState<Record<string, Player | undefined>>({});
/** The player of each tool's first screen, whose route names none. */
const rootPlayersState = defineToolState<Partial<Record<LookupToolId, Player>>>({});

export interface PlayerLookup {
  /** The player whose data the screen shows. Null while the screen asks for a name. */
  player: Player | null;
  /** The content of the name field and the mode picker. */
  draft: Player;
  /** Changing the draft starts a search. */
  setDraft: (draft: Player) => void;
  /** Returns to the previous player. Undefined when there is no search to cancel. */
  cancelSearch: (() => void) | undefined;
  selectPlayer: (player: Player) => void;
}

/** Chooses the player of a screen: the route's, else the last one chosen, else the default player. */
export function usePlayerLookup(
  toolId: LookupToolId,
  params: { name?: string; mode?: string },
): PlayerLookup {
  const runtime = useRuntime();
  const { navigateToTool } = useToolHost();
  const defaultPlayer = useDefaultPlayer();
  const [drafts, setDrafts] = useToolState(draftsState);
  const [rootPlayers, setRootPlayers] = useToolState(rootPlayersState);

  const isRoot = params.name === undefined;
  const routeKey = JSON.stringify([toolId, params.name, params.mode]);
  const selectedPlayer = isRoot
    ? (rootPlayers[toolId] ?? defaultPlayer)
    : parsePlayerParams(params);
  const draft = drafts[routeKey];
  const clearDraft = (): void => setDrafts({ [routeKey]: undefined });

  return {
    player: draft ? null : selectedPlayer,
    draft: draft ??
      selectedPlayer ?? { name: params.name ?? '', mode: parseModeParam(params.mode) },
    setDraft: (nextDraft) => setDrafts({ [routeKey]: nextDraft }),
    cancelSearch: draft && selectedPlayer ? clearDraft : undefined,
    selectPlayer(typedPlayer) {
      const player = recordPlayerLookup(runtime, typedPlayer);
      clearDraft();
      if (isRoot) setRootPlayers({ [toolId]: player });
      else navigateToTool({ toolId, params: player }, 'replace');
    },
  };
}
