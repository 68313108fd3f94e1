import type { ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { ScrollBody } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import type { GuideProgress } from './useGuideProgress';

export function VariantChooser({ progress }: { progress: GuideProgress }): ReactNode {
  return (
    <ScrollBody>
      <Text role="heading" variant="title">
        Which route are you taking?
      </Text>
      {progress.variants.map((variant) => (
        <Button
          key={variant}
          variant="secondary"
          label={variant}
          onPress={() => progress.selectVariant(variant)}
        />
      ))}
      <Text variant="small" color="textMuted">
        You can change it later, at the top of the full guide.
      </Text>
    </ScrollBody>
  );
}
