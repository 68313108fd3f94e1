import flagIcon from '@iconify-icons/lucide/flag';
import type { ReactNode } from 'react';
import { MapPreview } from '../../features/map/MapPreview';
import type { Quest } from '../../features/quests/quests';
import { GlyphPlate } from '../../features/icons/GlyphPlate';
import { MapPinButton } from '../../features/requirements/MapPinButton';
import { Card, SectionHeading } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { useTheme } from '../../ui/theme';

export function QuestStart({ start: { name, area, worldPoint } }: Pick<Quest, 'start'>): ReactNode {
  const { isCompact } = useTheme();
  return (
    <>
      <SectionHeading title="Start" />
      <Card isPadded={false}>
        <ListRow
          leading={<GlyphPlate icon={flagIcon} />}
          title={name}
          subtitle={area && `Near ${area}`}
          accessory={<MapPinButton point={worldPoint} label={name} />}
        />
        {worldPoint && (
          <MapPreview
            markers={[{ point: worldPoint }]}
            style={{ height: isCompact ? 110 : 180, borderRadius: 0 }}
          />
        )}
      </Card>
    </>
  );
}
