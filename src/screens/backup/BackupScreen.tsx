import archiveIcon from '@iconify-icons/lucide/archive';
import downloadIcon from '@iconify-icons/lucide/download';
import uploadIcon from '@iconify-icons/lucide/upload';
import { DateTime } from 'luxon';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BackupError, type Backup } from '../../features/backup/backupFormat';
import { exportBackup } from '../../features/backup/exportBackup';
import { importBackup } from '../../features/backup/importBackup';
import { readBackup } from '../../features/backup/readBackup';
import { useRuntime } from '../../services/runtime';
import { useHasTwoPanes } from '../../ui/adaptiveLayout';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen, ScrollBody } from '../../ui/Screen';
import { useTheme } from '../../ui/theme';
import { FullScreenHost } from '../host/FullScreenHost';
import { BACKUP_COLLECTIONS } from './backupCollections';
import { ImportPreview } from './ImportPreview';

interface Notice {
  tone: 'positive' | 'negative';
  message: string;
}

function BackupActions(): ReactNode {
  const runtime = useRuntime();
  const { backupFiles } = runtime.services;
  const { gap } = useTheme();
  const hasTwoPanes = useHasTwoPanes();
  const [busyAction, setBusyAction] = useState<'export' | 'import' | null>(null);
  const [notice, setNotice] = useState<Notice | null>(null);
  const [backup, setBackup] = useState<Backup | null>(null);

  async function runAction(
    action: 'export' | 'import',
    performAction: () => Promise<void> | void,
  ): Promise<void> {
    setBusyAction(action);
    setNotice(null);
    try {
      await performAction();
    } catch (error) {
      const cause = error instanceof BackupError ? error.message : 'The file couldn’t be opened.';
      const message =
        action === 'import'
          ? `${cause} Nothing was changed.`
          : 'The backup couldn’t be saved there. Try another folder.';
      setNotice({ tone: 'negative', message });
    }
    setBusyAction(null);
  }

  async function saveBackupFile(): Promise<void> {
    const fileName = `runeside-backup-${DateTime.now().toISODate()}.json`;
    const isSaved = await backupFiles.saveFile(fileName, exportBackup(runtime, BACKUP_COLLECTIONS));
    if (isSaved) setNotice({ tone: 'positive', message: `Saved as ${fileName}.` });
  }

  async function pickBackupFile(): Promise<void> {
    const file = await backupFiles.pickFile();
    if (file !== null) setBackup(await readBackup(file, BACKUP_COLLECTIONS));
  }

  function applyBackup(previewedBackup: Backup): void {
    setBackup(null);
    importBackup(runtime, previewedBackup);
    setNotice({ tone: 'positive', message: 'Your backup is imported.' });
  }

  if (backup !== null) {
    return (
      <ImportPreview
        backup={backup}
        onImport={() => void runAction('import', () => applyBackup(backup))}
        onCancel={() => setBackup(null)}
      />
    );
  }
  return (
    <Screen>
      <ScrollBody>
        {notice && <Banner {...notice} />}
        <EmptyState
          icon={archiveIcon}
          title="Your data, in one file"
          message="Notes, to-dos, timers, favourites, quest progress and settings. Pro isn’t in the file: restore it with your e-mail address."
        />
        <View style={[{ gap }, hasTwoPanes && styles.buttonRow]}>
          <Button
            style={hasTwoPanes && styles.buttonInRow}
            label="Export a backup"
            icon={uploadIcon}
            isBusy={busyAction === 'export'}
            disabled={busyAction !== null}
            onPress={() => void runAction('export', saveBackupFile)}
          />
          <Button
            variant="secondary"
            label="Import a backup"
            icon={downloadIcon}
            isBusy={busyAction === 'import'}
            disabled={busyAction !== null}
            onPress={() => void runAction('import', pickBackupFile)}
            style={hasTwoPanes && styles.buttonInRow}
          />
        </View>
      </ScrollBody>
    </Screen>
  );
}

export function BackupScreen(): ReactNode {
  return (
    <FullScreenHost title="Backup">
      <BackupActions />
    </FullScreenHost>
  );
}

const styles = StyleSheet.create({ buttonRow: { flexDirection: 'row' }, buttonInRow: { flex: 1 } });
