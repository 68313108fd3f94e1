import type { ReactNode } from 'react';
import type { IconData } from '../../host/ToolHost';
import { Icon } from '../../ui/Icon';
import { IconPlate } from '../../ui/IconPlate';
import { Fill, Row } from '../../ui/layout';
import { Screen, ScrollBody } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';

interface SignInStepProps {
  icon: IconData;
  stepNumber: 1 | 2;
  title: string;
  message: string;
  /** The field and its buttons. They scroll, so an open keyboard never hides them. */
  children: ReactNode;
}

export function SignInStep({
  icon,
  stepNumber,
  title,
  message,
  children,
}: SignInStepProps): ReactNode {
  return (
    <Screen>
      <ScrollBody>
        <Row gap={SPACING.md}>
          <IconPlate size={52}>
            <Icon icon={icon} size={26} color="accent" />
          </IconPlate>
          <Fill>
            <Text variant="overline" color="textMuted">{`Step ${stepNumber} of 2`}</Text>
            <Text role="heading" variant="title">
              {title}
            </Text>
          </Fill>
        </Row>
        <Text color="textMuted">{message}</Text>
        {children}
      </ScrollBody>
    </Screen>
  );
}
