import { useMemo } from 'react';
import type { Runtime } from '../../services/runtime';
import { settingsDocument, type Settings } from '../settings/settings';
import { getCollection } from '../storage/collection';
import { readDocument, updateDocument } from '../storage/document';
import { useDocument } from '../storage/storageHooks';
import { favouritePlayersCollection } from './favouritePlayers';
import { getPlayerId, type Player } from './player';
import { moveProgress } from './playerProgress';

export function toDefaultPlayer({
  defaultPlayer,
  defaultMode,
}: Pick<Settings, 'defaultPlayer' | 'defaultMode'>): Player | null {
  return defaultPlayer === null ? null : { name: defaultPlayer, mode: defaultMode };
}

export function readDefaultPlayer(runtime: Runtime): Player | null {
  return toDefaultPlayer(readDocument(runtime, settingsDocument));
}

/** Sets or clears the default player. Progress made without a player moves to `player`. */
export function setDefaultPlayer(runtime: Runtime, player: Player | null): void {
  if (player !== null && readDefaultPlayer(runtime) === null) moveProgress(runtime, null, player);
  updateDocument(runtime, settingsDocument, {
    defaultPlayer: player?.name ?? null,
    defaultMode: player?.mode ?? 'normal',
  });
}

/** Also adds `player` to the favourites, so that the quick switch can return to them. */
export function saveDefaultPlayer(runtime: Runtime, player: Player): void {
  const favourites = getCollection(runtime, favouritePlayersCollection);
  const id = getPlayerId(player);
  if (favourites.get(id) === undefined) favourites.put(id, player);
  setDefaultPlayer(runtime, player);
}

/** Gives the progress of `previousPlayer` to `player`, and removes the former from the favourites. */
export function renamePlayer(runtime: Runtime, previousPlayer: Player, player: Player): void {
  moveProgress(runtime, previousPlayer, player);
  getCollection(runtime, favouritePlayersCollection).remove(getPlayerId(previousPlayer));
}

export function useDefaultPlayer(): Player | null {
  const [{ defaultPlayer, defaultMode }] = useDocument(settingsDocument);
  return useMemo(
    () => toDefaultPlayer({ defaultPlayer, defaultMode }),
    [defaultPlayer, defaultMode],
  );
}
