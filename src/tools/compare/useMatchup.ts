import { useDefaultPlayer } from '../../features/player/defaultPlayer';
import { parseModeParam, parsePlayerParams } from '../../features/player/parsePlayerParams';
import type { Player } from '../../features/player/player';
import { defineToolState, useToolState } from '../../features/storage/toolState';
import type { GameMode } from '../../game/gameModes';
import { normalizePlayerName } from '../../game/playerName';
import { useToolHost } from '../../host/ToolHost';
import type { ToolParams } from '../../host/toolRoutes';
import { getSharedMode } from './getSharedMode';

/** The two names, of which either may still be missing, and their one mode. */
export interface Matchup {
  left: string | undefined;
  right: string | undefined;
  mode: GameMode;
}

/** The matchup of the first screen, whose route names none. */
const rootState = defineToolState<{ matchup: Matchup | null }>({ matchup: null });

/** A route with one name compares that player with the default player, if both share the table. */
function parseMatchup(params: ToolParams<'compare'>, defaultPlayer: Player | null): Matchup {
  const mode = parseModeParam(params.mode);
  const left = parsePlayerParams(params)?.name;
  const right = parsePlayerParams({ name: params.otherName })?.name;
  const isDefaultPlayerComparable =
    defaultPlayer !== null &&
    getSharedMode(mode, defaultPlayer.mode) === mode &&
    normalizePlayerName(defaultPlayer.name) !== normalizePlayerName(left ?? '');
  return {
    left,
    right: right ?? (isDefaultPlayerComparable ? defaultPlayer.name : undefined),
    mode,
  };
}

export function useMatchup(params: ToolParams<'compare'>): [Matchup, (matchup: Matchup) => void] {
  const { navigateToTool } = useToolHost();
  const defaultPlayer = useDefaultPlayer();
  const [state, setState] = useToolState(rootState);

  if (params.name === undefined && params.otherName === undefined) {
    const mode = defaultPlayer?.mode ?? 'normal';
    const rootMatchup = state.matchup ?? { left: defaultPlayer?.name, right: undefined, mode };
    return [rootMatchup, (matchup) => setState({ matchup })];
  }
  return [
    parseMatchup(params, defaultPlayer),
    ({ left = '', right = '', mode }) =>
      navigateToTool(
        { toolId: 'compare', params: { name: left, otherName: right, mode } },
        'replace',
      ),
  ];
}
