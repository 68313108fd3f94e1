import { Fragment, type ReactNode } from 'react';
import { useToolState } from '../../../features/storage/toolState';
import { useHasStackedLayout } from '../../../ui/adaptiveLayout';
import { Card, Divider, SectionHeading } from '../../../ui/layout';
import { ListRow } from '../../../ui/ListRow';
import { Text } from '../../../ui/Text';
import { createStylesHook, SPACING, useTheme } from '../../../ui/theme';
import { clueSearchState } from '../clueToolState';

const TIPS = [
  { title: 'The first words', subtitle: 'Or any part; typos are fine', example: 'ghostly bon' },
  { title: 'Their initials', subtitle: '“Speak to Jatix in…”', example: 'stji' },
  { title: 'Coordinates', subtitle: 'The digits are enough', example: '0248' },
  { title: 'A challenge question', subtitle: 'For its answer', example: 'many stalls' },
];

/** The first-use state. A tap on a tip runs its example. */
export function SearchTips(): ReactNode {
  const { isCompact } = useTheme();
  const hasStackedLayout = useHasStackedLayout();
  const styles = useStyles();
  const [, setSearch] = useToolState(clueSearchState);
  if (isCompact) {
    return (
      <Text variant="small" color="textMuted" style={styles.hint}>
        Tap a coordinate’s digits, or type the first words.
      </Text>
    );
  }
  return (
    <>
      <SectionHeading title="What you can type" />
      <Card isPadded={false}>
        {TIPS.map(({ title, subtitle, example }, index) => (
          <Fragment key={title}>
            {index > 0 && <Divider />}
            <ListRow
              title={title}
              subtitle={hasStackedLayout ? `${subtitle}\nTry “${example}”` : subtitle}
              lineCount={0}
              trailing={
                !hasStackedLayout && (
                  <Text variant="strong" color="accent">
                    {example}
                  </Text>
                )
              }
              onPress={() => setSearch({ query: example })}
            />
          </Fragment>
        ))}
      </Card>
    </>
  );
}

const useStyles = createStylesHook(() => ({
  hint: { paddingHorizontal: SPACING.sm, paddingTop: SPACING.xs },
}));
