import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { StorageBanner } from '../../features/storage/StorageBanner';
import { ToolHostContext, type Size, type ToolHeader } from '../../host/ToolHost';
import { DialogLayer } from '../../ui/dialogs/DialogLayer';
import { createDialogStore } from '../../ui/dialogs/dialogStore';
import { ErrorBoundary } from '../../ui/ErrorBoundary';
import { Fill } from '../../ui/layout';
import { MAX_CONTENT_WIDTH, useTheme } from '../../ui/theme';
import { HEADER_HEIGHT, ScreenHeader } from './ScreenHeader';
import { useBackButton } from './useBackButton';
import { useFullScreenHost } from './useFullScreenHost';

interface FullScreenHostProps {
  title: string;
  /** Home has no back button. */
  isRoot?: boolean;
  /** Controls at the right end of the header. */
  headerControls?: ReactNode;
  children: ReactNode;
}

/** Surrounds every screen of the app: insets, header, keyboard avoidance, dialogs and `ToolHost`. */
export function FullScreenHost({
  title,
  isRoot = false,
  headerControls,
  children,
}: FullScreenHostProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  // The window's size is the estimate for the first render, before any layout.
  const [frame, setFrame] = useState<Size>(useWindowDimensions());
  const [dialogStore] = useState(createDialogStore);
  const [header, setHeader] = useState<ToolHeader>({});

  const width = Math.min(frame.width - insets.left - insets.right, MAX_CONTENT_WIDTH);
  const height = frame.height - insets.top - insets.bottom - HEADER_HEIGHT;
  const contentSize = useMemo<Size>(() => ({ width, height }), [width, height]);
  const host = useFullScreenHost(dialogStore.dialogs, contentSize, setHeader);

  const dialog = useStore(dialogStore, (state) => state.dialog);
  const handleBack = dialog ? () => dialog.close(null) : header.onBack;
  useBackButton(host.isVisible ? handleBack : undefined);

  // Typing must not continue in a field that a dialog covers.
  useEffect(() => {
    if (dialog) Keyboard.dismiss();
  }, [dialog]);

  const insetPadding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: insets.bottom,
  };
  return (
    <ToolHostContext value={host}>
      <KeyboardAvoidingView
        behavior="padding"
        onLayout={({ nativeEvent: { layout } }) => {
          // A covered screen can be laid out with no size.
          if (layout.width > 0) setFrame(layout);
        }}
        keyboardVerticalOffset={-insets.bottom}
        style={{ flex: 1, backgroundColor: colors.background }}
      >
        <DialogLayer store={dialogStore} bottomInset={insets.bottom}>
          <View style={[{ flex: 1 }, insetPadding]}>
            <ScreenHeader
              title={header.title ?? title}
              isRoot={isRoot}
              action={header.action}
              onBack={header.onBack ?? host.navigateBack}
            >
              {headerControls}
            </ScreenHeader>
            <StorageBanner />
            <Fill>
              <ErrorBoundary>{children}</ErrorBoundary>
            </Fill>
          </View>
        </DialogLayer>
      </KeyboardAvoidingView>
    </ToolHostContext>
  );
}
