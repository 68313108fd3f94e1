import listFilterIcon from '@iconify-icons/lucide/list-filter';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { cluesContent } from '../../../features/clues/cluesContent';
import { useContent } from '../../../features/content/content';
import { useDocument } from '../../../features/storage/storageHooks';
import { useToolState } from '../../../features/storage/toolState';
import type { Clue } from '../../../game/clue';
import { Row, SectionHeading } from '../../../ui/layout';
import { ListBody } from '../../../ui/ListBody';
import { createStylesHook, SPACING, useTheme } from '../../../ui/theme';
import { recentCluesDocument } from '../clueDocuments';
import { solverState } from '../clueToolState';
import { CLUE_TYPE_ICONS } from '../clueTypeIcons';
import { useClueNavigation } from '../useClueNavigation';
import { ClueRow } from './ClueRow';
import { SearchTips } from './SearchTips';
import { Shortcut } from './Shortcut';
import { useTypeChoice } from './TypePicker';

/** The search before any typing: the clues that have no text, and the recent ones. */
export function ClueStart({ onSelect }: { onSelect: (clue: Clue) => void }): ReactNode {
  const { isCompact, gap } = useTheme();
  const styles = useStyles();
  const { openGallery, openSolver } = useClueNavigation();
  const requestType = useTypeChoice();
  const [{ readings }] = useToolState(solverState);
  const [{ clueIds }] = useDocument(recentCluesDocument);
  const clues = useContent(cluesContent).records;
  const recentClues = clueIds.flatMap((clueId) => clues.find(({ id }) => id === clueId) ?? []);

  const header = (
    <View style={styles.header}>
      <Row gap={isCompact ? 0 : gap} style={styles.shortcuts}>
        <Shortcut
          icon={CLUE_TYPE_ICONS.map}
          label={isCompact ? 'Maps' : 'Map clues'}
          description="Pick the drawing"
          onPress={openGallery}
        />
        <Shortcut
          icon={CLUE_TYPE_ICONS.hotCold}
          label="Hot-cold"
          description={readings.length > 0 ? 'Carry on' : 'Find the dig spot'}
          onPress={openSolver}
        />
        {isCompact && (
          <Shortcut icon={listFilterIcon} label="Types" onPress={() => void requestType()} />
        )}
      </Row>
      {!isCompact && recentClues.length > 0 && <SectionHeading title="Recent" />}
      {recentClues.length === 0 && <SearchTips />}
    </View>
  );
  return (
    <ListBody
      data={recentClues}
      keyExtractor={({ id }) => id}
      ListHeaderComponent={header}
      renderItem={({ item }) => <ClueRow clue={item} onSelect={onSelect} />}
    />
  );
}

const useStyles = createStylesHook(({ gutter, gap, isCompact }) => ({
  header: { paddingHorizontal: isCompact ? gap : gutter, paddingTop: SPACING.xs, gap },
  shortcuts: { alignItems: 'stretch' },
}));
