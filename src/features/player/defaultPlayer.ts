import { useMemo } from 'react';
import type { Runtime } from '../../services/runtime';
import { settingsDocument } from '../settings/settings';
import { getCollection } from '../storage/collection';
import { readDocument, updateDocument } from '../storage/document';
import { useDocument } from '../storage/storageHooks';
import { favouritePlayersCollection } from './favouritePlayers';
import { getPlayerId, type Player } from './player';
import { moveProgress } from './playerProgress';

/** Sets or clears the default player. Progress made without a player moves to `player`. */
export function setDefaultPlayer(runtime: Runtime, player: Player | null): void {
  const isGuest = readDocument(runtime, settingsDocument).defaultPlayer === null;
  if (isGuest && player !== null) moveProgress(runtime, null, player.name);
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

/** Gives the progress of `previousPlayer` to `name`, and removes the favourite of the previous name. */
export function renamePlayer(runtime: Runtime, previousPlayer: Player, name: string): void {
  moveProgress(runtime, previousPlayer.name, name);
  getCollection(runtime, favouritePlayersCollection).remove(getPlayerId(previousPlayer));
}

export function useDefaultPlayer(): Player | null {
  const [{ defaultPlayer: name, defaultMode: mode }] = useDocument(settingsDocument);
  return useMemo(() => (name === null ? null : { name, mode }), [name, mode]);
}
