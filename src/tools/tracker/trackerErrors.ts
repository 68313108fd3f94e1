import { describeServiceError } from '../../features/query/describeServiceError';
import { isServiceError } from '../../services/ServiceError';

export const UNAVAILABLE_TITLE = 'Tracking service unavailable';

const JAGEX_UNAVAILABLE_MESSAGE =
  'The game’s hiscores are down, so there’s nothing to update from.';

const MESSAGES_BY_CODE = new Map([
  ['HISCORES_USERNAME_NOT_FOUND', 'This name isn’t on the hiscores. Check the spelling.'],
  ['INVALID_USERNAME', 'Wise Old Man doesn’t accept this name.'],
  ['PLAYER_OPTED_OUT', 'This player has opted out of tracking.'],
  ['PLAYER_IS_BLOCKED', 'Wise Old Man has blocked updates of this player.'],
  ['PLAYER_IS_FLAGGED', 'Wise Old Man is reviewing this player and has paused updates.'],
  ['PLAYER_IS_ARCHIVED', 'Wise Old Man has archived this player.'],
  ['HISCORES_SERVICE_UNAVAILABLE', JAGEX_UNAVAILABLE_MESSAGE],
  ['HISCORES_UNEXPECTED_ERROR', JAGEX_UNAVAILABLE_MESSAGE],
]);

/** The provider's reason for a refusal, in the player's words. Undefined for any other failure. */
export function describeRefusal(error: unknown): string | undefined {
  return isServiceError(error) ? MESSAGES_BY_CODE.get(error.details.code ?? '') : undefined;
}

export function describeUpdateError(error: unknown): string {
  return describeRefusal(error) ?? `${UNAVAILABLE_TITLE}. ${describeServiceError(error)}`;
}
