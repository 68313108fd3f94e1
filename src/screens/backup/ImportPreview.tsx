import { DateTime } from 'luxon';
import { Fragment, useMemo, type ReactNode } from 'react';
import type { Backup } from '../../features/backup/backupFormat';
import { planImport, type MergeOutcome } from '../../features/backup/planImport';
import { formatNumber } from '../../game/quantity';
import { useToolHeader } from '../../host/useToolHeader';
import { useRuntime } from '../../services/runtime';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card, Divider, Row } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { Screen, ScrollBody } from '../../ui/Screen';
import { Text } from '../../ui/Text';

const OUTCOME_LABELS: Record<MergeOutcome, string> = {
  added: 'new',
  updated: 'updated',
  keptBoth: 'kept in both versions',
  unchanged: 'already up to date',
};

function describeCounts(counts: Record<MergeOutcome, number>): string {
  return (Object.keys(OUTCOME_LABELS) as MergeOutcome[])
    .filter((outcome) => counts[outcome] > 0)
    .map((outcome) => `${formatNumber(counts[outcome])} ${OUTCOME_LABELS[outcome]}`)
    .join(' · ');
}

interface ImportPreviewProps {
  backup: Backup;
  onImport: () => void;
  onCancel: () => void;
}

export function ImportPreview({ backup, onImport, onCancel }: ImportPreviewProps): ReactNode {
  const runtime = useRuntime();
  const { counts, writes } = useMemo(() => planImport(runtime, backup), [runtime, backup]);
  const exportTime = DateTime.fromMillis(backup.exportedAtMs);
  useToolHeader({ onBack: onCancel });

  const footer = (
    <Row>
      <Button
        variant="secondary"
        label={writes.length > 0 ? 'Cancel' : 'Done'}
        onPress={onCancel}
        style={{ flex: 1 }}
      />
      {writes.length > 0 && <Button label="Import" onPress={onImport} style={{ flex: 1 }} />}
    </Row>
  );
  return (
    <Screen footer={footer}>
      <ScrollBody>
        <Text variant="title">
          {exportTime.isValid ? `Backup of ${exportTime.toFormat('d MMM yyyy, HH:mm')}` : 'Backup'}
        </Text>
        <Banner
          tone={writes.length > 0 ? 'info' : 'positive'}
          message={
            writes.length > 0
              ? 'Nothing is deleted. Where this phone and the backup both have an entry, the newer one is kept; a note that differs is kept in both versions.'
              : 'This phone already has everything in this backup.'
          }
        />
        {counts.size > 0 && (
          <Card isPadded={false}>
            {[...counts].map(([label, outcomeCounts], index) => (
              <Fragment key={label}>
                {index > 0 && <Divider />}
                <ListRow title={label} subtitle={describeCounts(outcomeCounts)} lineCount={0} />
              </Fragment>
            ))}
          </Card>
        )}
      </ScrollBody>
    </Screen>
  );
}
