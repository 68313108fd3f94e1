import externalLinkIcon from '@iconify-icons/lucide/external-link';
import { Fragment, type ReactNode } from 'react';
import { useToolHost } from '../../host/ToolHost';
import { Icon } from '../../ui/Icon';
import { Card, Divider, SectionHeading } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { Screen, ScrollBody } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { FullScreenHost } from '../host/FullScreenHost';
import { CREDIT_SECTIONS, JAGEX_NOTICE } from './credits';
import { LICENCE_TEXTS } from './licenceTexts';

function Credits(): ReactNode {
  const { openUrl } = useToolHost();
  return (
    <Screen>
      <ScrollBody>
        <Text color="textMuted">{JAGEX_NOTICE}</Text>
        {CREDIT_SECTIONS.map(({ title, credits }) => (
          <Fragment key={title}>
            <SectionHeading title={title} />
            <Card isPadded={false}>
              {credits.map(({ name, description, url }, index) => (
                <Fragment key={name}>
                  {index > 0 && <Divider />}
                  <ListRow
                    role="link"
                    title={name}
                    subtitle={description}
                    lineCount={0}
                    trailing={<Icon icon={externalLinkIcon} size={16} />}
                    onPress={() => openUrl(url)}
                  />
                </Fragment>
              ))}
            </Card>
          </Fragment>
        ))}
        {Object.entries(LICENCE_TEXTS).map(([name, text]) => (
          <Fragment key={name}>
            <SectionHeading title={name} />
            <Text variant="caption" color="textMuted">
              {text}
            </Text>
          </Fragment>
        ))}
      </ScrollBody>
    </Screen>
  );
}

export function CreditsScreen(): ReactNode {
  return (
    <FullScreenHost title="Credits">
      <Credits />
    </FullScreenHost>
  );
}
