import signpostIcon from '@iconify-icons/lucide/signpost';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsTallScreen } from '../../host/useIsTallScreen';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { ScrollBody } from '../../ui/Screen';
import { createStylesHook } from '../../ui/theme';
import type { GuideProgress } from './useGuideProgress';

export function VariantChooser({ progress }: { progress: GuideProgress }): ReactNode {
  const styles = useStyles();
  const isTallScreen = useIsTallScreen();
  return (
    <ScrollBody>
      <EmptyState
        icon={signpostIcon}
        title="Which route are you taking?"
        message={progress.variantHint ?? 'You can change it at the top of the full guide.'}
      >
        <View style={[styles.variants, isTallScreen ? styles.column : styles.row]}>
          {progress.variants.map((variant) => (
            <Button
              key={variant}
              variant="secondary"
              label={variant}
              onPress={() => progress.selectVariant(variant)}
              style={!isTallScreen && styles.variantInRow}
            />
          ))}
        </View>
      </EmptyState>
    </ScrollBody>
  );
}

const useStyles = createStylesHook(({ gap }) => ({
  variants: { maxWidth: 440, marginTop: gap, gap },
  column: { width: '100%' },
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  variantInRow: { flexGrow: 1, flexShrink: 1 },
}));
