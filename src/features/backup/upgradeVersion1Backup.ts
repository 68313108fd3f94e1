import { toDefaultPlayer } from '../player/defaultPlayer';
import { favouritePlayersCollection } from '../player/favouritePlayers';
import { listVersion1Copies } from '../player/migrateProgress';
import { getPlayerKey, PLAYER_COLLECTION_PREFIX } from '../player/playerProgress';
import { settingsDocument } from '../settings/settings';
import type { CollectionDefinition } from '../storage/collection';
import type { Backup, BackupRecord } from './backupFormat';

function getValues<Value>(
  { collections }: Backup,
  definition: CollectionDefinition<Value>,
): Value[] {
  const entry = collections.find(
    ({ collection }) => collection.definition.name === definition.name,
  );
  return entry?.records.map(({ value }) => value as Value) ?? [];
}

/** Adds the records that version 2 keeps for a seasonal, deadman or other separate character. */
export function upgradeVersion1Backup(backup: Backup): Backup {
  const [settings] = getValues(backup, settingsDocument);
  const copies = listVersion1Copies(
    settings ? toDefaultPlayer(settings) : null,
    getValues(backup, favouritePlayersCollection),
  );

  function copyRecords(records: BackupRecord[]): BackupRecord[] {
    return copies.flatMap(({ source, target }) => {
      const sourceKey = getPlayerKey(source);
      return records
        .filter(({ id }) => id.startsWith(`${sourceKey}/`))
        .map((record) => ({
          ...record,
          id: getPlayerKey(target) + record.id.slice(sourceKey.length),
        }));
    });
  }

  const collections = backup.collections.map(({ collection, records }) => {
    const isPerPlayer = collection.definition.name.startsWith(PLAYER_COLLECTION_PREFIX);
    return { collection, records: isPerPlayer ? [...records, ...copyRecords(records)] : records };
  });
  return { ...backup, collections };
}
