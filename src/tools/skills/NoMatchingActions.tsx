import searchIcon from '@iconify-icons/lucide/search-x';
import type { ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Fill, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';

const TITLE = 'No matching actions';

/** The empty state of the action list. A window has the height for only one row. */
export function NoMatchingActions({ onShowAll }: { onShowAll: () => void }): ReactNode {
  const { isCompact, gutter } = useTheme();
  if (!isCompact) {
    const action = { label: 'Show all actions', onPress: onShowAll };
    return <EmptyState icon={searchIcon} title={TITLE} action={action} />;
  }
  return (
    <Row aria-live="polite" style={{ padding: gutter }}>
      <Fill>
        <Text role="heading" variant="title">
          {TITLE}
        </Text>
      </Fill>
      <Button label="Show all" onPress={onShowAll} />
    </Row>
  );
}
