import { memo, type ReactElement, type ReactNode } from 'react';
import { HiscoresRowIcon } from '../../features/player/HiscoresRowIcon';
import type { HiscoresRow } from '../../features/player/hiscoresRows';
import { formatNumber } from '../../game/quantity';
import { getWikiSearchUrl } from '../../game/wikiUrls';
import { useToolHost } from '../../host/ToolHost';
import { ListRow } from '../../ui/ListRow';
import { ListBody } from '../../ui/ListBody';
import { Text } from '../../ui/Text';
import { formatSkillDetail } from './SkillDetail';

function getSubtitle(row: HiscoresRow): string | undefined {
  if (row.group === 'skills') return formatSkillDetail(row);
  return row.value === null ? undefined : `Rank\u00A0${formatNumber(row.rank)}`;
}

const HiscoresListRow = memo(function HiscoresListRow({ row }: { row: HiscoresRow }): ReactNode {
  const { openUrl } = useToolHost();
  return (
    <ListRow
      title={row.name}
      subtitle={getSubtitle(row)}
      lineCount={0}
      leading={<HiscoresRowIcon row={row} />}
      trailing={
        <Text variant="figure" color={row.value === null ? 'textMuted' : 'text'}>
          {formatNumber(row.value)}
        </Text>
      }
      accessibilityHint="Opens the wiki page"
      // The wiki's search opens a page of that title directly, and lists matches for any other name.
      onPress={row.group === 'bosses' ? () => openUrl(getWikiSearchUrl(row.name)) : undefined}
    />
  );
});

interface HiscoresListProps {
  rows: HiscoresRow[];
  header: ReactElement | null;
  footer?: ReactElement | null;
  scrollResetKey?: string;
  refreshProps?: { refreshing: boolean; onRefresh: () => void };
}

export function HiscoresList({
  rows,
  header,
  footer,
  scrollResetKey,
  refreshProps,
}: HiscoresListProps): ReactNode {
  return (
    <ListBody
      data={rows}
      scrollResetKey={scrollResetKey}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <HiscoresListRow row={item} />}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      // The grid fills a window exactly, and the default padding would make it scroll.
      contentContainerStyle={{ paddingBottom: 0 }}
      {...refreshProps}
    />
  );
}
