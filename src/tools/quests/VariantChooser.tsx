import signpostIcon from '@iconify-icons/lucide/signpost';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { ScrollBody } from '../../ui/Screen';
import { createStylesHook } from '../../ui/theme';
import type { GuideProgress } from './useGuideProgress';

export function VariantChooser({ progress }: { progress: GuideProgress }): ReactNode {
  const styles = useStyles();
  return (
    <ScrollBody>
      <EmptyState
        icon={signpostIcon}
        title="Which route are you taking?"
        message={progress.variantHint ?? 'You can change it at the top of the full guide.'}
      >
        <View style={styles.variants}>
          {progress.variants.map((variant) => (
            <Button
              key={variant}
              variant="secondary"
              label={variant}
              onPress={() => progress.selectVariant(variant)}
              style={styles.variant}
            />
          ))}
        </View>
      </EmptyState>
    </ScrollBody>
  );
}

const useStyles = createStylesHook(({ gap }) => ({
  variants: { maxWidth: 440, marginTop: gap, flexDirection: 'row', flexWrap: 'wrap', gap },
  variant: { flexGrow: 1, flexShrink: 1 },
}));
