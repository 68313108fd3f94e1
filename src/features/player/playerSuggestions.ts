import { normalizePlayerName } from '../../game/playerName';
import { getPlayerId, type Player } from './player';

export interface PlayerSuggestion {
  player: Player;
  source: 'default' | 'favourite' | 'recent';
}

/** Lists each player once, under its first source, with the names that contain `text` first. */
export function rankPlayerSuggestions(
  suggestions: readonly PlayerSuggestion[],
  text: string,
): PlayerSuggestion[] {
  const ids = suggestions.map(({ player }) => getPlayerId(player));
  const uniqueSuggestions = suggestions.filter(
    ({ player }, index) => ids.indexOf(getPlayerId(player)) === index,
  );
  const query = normalizePlayerName(text);
  const isMatch = ({ player }: PlayerSuggestion): boolean =>
    normalizePlayerName(player.name).includes(query);
  return uniqueSuggestions.sort(
    (first, second) => Number(isMatch(second)) - Number(isMatch(first)),
  );
}
