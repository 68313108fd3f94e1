import type { ReactNode } from 'react';
import { ItemIcon } from '../../features/icons/ItemIcon';
import { packedItemsCollection } from '../../features/quests/packedItems';
import { formatItem, type ListedItem } from '../../features/requirements/ListedItem';
import { usePlayerTicks } from '../../features/requirements/usePlayerTicks';
import { Card, SectionHeading } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { CheckboxMark } from '../../ui/toggles';

interface ItemChecklistProps {
  title: string;
  questId: string;
  items: readonly ListedItem[];
}

export function ItemChecklist({ title, questId, items }: ItemChecklistProps): ReactNode {
  const { tickedIds, setTicked } = usePlayerTicks(packedItemsCollection);
  if (items.length === 0) return null;
  const getTickId = (item: ListedItem): string => `${questId}:${formatItem(item)}`;
  const tickedCount = items.filter((item) => tickedIds.has(getTickId(item))).length;
  return (
    <>
      <SectionHeading title={`${title} · ${tickedCount} of ${items.length}`} />
      <Card isPadded={false}>
        {items.map((item, index) => {
          const isTicked = tickedIds.has(getTickId(item));
          return (
            <ListRow
              key={index}
              role="checkbox"
              aria-checked={isTicked}
              leading={<ItemIcon itemId={item.itemId} />}
              title={formatItem(item)}
              subtitle={item.note}
              lineCount={0}
              trailing={<CheckboxMark isChecked={isTicked} />}
              onPress={() => setTicked(getTickId(item), !isTicked)}
            />
          );
        })}
      </Card>
    </>
  );
}
