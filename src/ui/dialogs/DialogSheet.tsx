import checkIcon from '@iconify-icons/lucide/check';
import type { ReactNode } from 'react';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Row } from '../layout';
import { ListRow } from '../ListRow';
import { Text } from '../Text';
import { createStylesHook } from '../theme';
import type { OpenDialog } from './dialogStore';
import { Sheet } from './Sheet';

export function DialogSheet({
  dialog,
  bottomInset,
}: {
  dialog: OpenDialog;
  bottomInset: number;
}): ReactNode {
  const styles = useStyles();
  const sheetProps = {
    title: dialog.request.title,
    onDismiss: () => dialog.close(null),
    bottomInset,
  };

  if (dialog.kind === 'choice') {
    const { options, selectedValue } = dialog.request;
    return (
      <Sheet {...sheetProps}>
        {options.map(({ value, label, description, leading }, index) => (
          <ListRow
            key={index}
            title={label}
            subtitle={description}
            leading={leading}
            aria-selected={value === selectedValue}
            trailing={value === selectedValue && <Icon icon={checkIcon} color="accent" />}
            onPress={() => dialog.close(value)}
          />
        ))}
      </Sheet>
    );
  }

  const { message, confirmLabel, cancelLabel = 'Cancel', isDestructive } = dialog.request;
  const buttons = (
    <Row style={styles.buttons}>
      <Button
        variant="secondary"
        label={cancelLabel}
        onPress={() => dialog.close(false)}
        style={styles.button}
      />
      <Button
        variant={isDestructive ? 'destructive' : 'primary'}
        label={confirmLabel}
        onPress={() => dialog.close(true)}
        style={styles.button}
      />
    </Row>
  );
  return (
    <Sheet {...sheetProps} footer={buttons}>
      {message ? (
        <Text color="textMuted" style={styles.message}>
          {message}
        </Text>
      ) : null}
    </Sheet>
  );
}

const useStyles = createStylesHook(({ gutter }) => ({
  message: { paddingHorizontal: gutter },
  buttons: { padding: gutter, flexWrap: 'wrap' },
  button: { flexGrow: 1, flexShrink: 1 },
}));
