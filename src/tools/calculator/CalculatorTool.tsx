import calculatorIcon from '@iconify-icons/lucide/calculator';
import historyIcon from '@iconify-icons/lucide/history';
import type { ReactNode } from 'react';
import { useToolState } from '../../features/storage/toolState';
import { useToolHost } from '../../host/ToolHost';
import type { ToolProps } from '../../host/toolRoutes';
import { useToolHeader } from '../../host/useToolHeader';
import { IconButton } from '../../ui/IconButton';
import { Keypad } from '../../ui/Keypad';
import { Row } from '../../ui/layout';
import { useResizeHandleMargin } from '../../ui/useResizeHandleMargin';
import { Screen, ScrollBody } from '../../ui/Screen';
import { createStylesHook, SPACING } from '../../ui/theme';
import { CalculatorDisplay } from './CalculatorDisplay';
import { HistoryList } from './HistoryList';
import { TALL_KEYPAD, WIDE_KEYPAD } from './keypadLayouts';
import { calculatorState, useCalculator } from './useCalculator';
import { useRouteExpression } from './useRouteExpression';

const TALL_LAYOUT_MIN_HEIGHT = 440;
/** A fixed share of the height keeps the keys in position while the display grows. */
const TALL_KEYPAD_HEIGHT_SHARE = 0.6;

export function CalculatorTool({ params }: ToolProps<'calculator'>): ReactNode {
  const { contentSize } = useToolHost();
  const [{ isHistoryOpen }, setState] = useToolState(calculatorState);
  const { pressKey, ...displayProps } = useCalculator();
  const styles = useStyles();
  const handleMargin = useResizeHandleMargin();
  const isTall = contentSize.height >= TALL_LAYOUT_MIN_HEIGHT;
  const tallKeypadStyle = { minHeight: Math.round(contentSize.height * TALL_KEYPAD_HEIGHT_SHARE) };
  useRouteExpression(params);
  useToolHeader(
    isHistoryOpen ? { title: 'History', onBack: () => setState({ isHistoryOpen: false }) } : {},
  );

  const display = (
    <Row style={[isTall ? styles.tallDisplay : styles.wideDisplay, handleMargin]}>
      <IconButton
        icon={isHistoryOpen ? calculatorIcon : historyIcon}
        label={isHistoryOpen ? 'Keypad' : 'History'}
        onPress={() => setState({ isHistoryOpen: !isHistoryOpen })}
      />
      <CalculatorDisplay {...displayProps} isTall={isTall} />
    </Row>
  );
  if (isHistoryOpen) {
    return (
      <Screen header={displayProps.expression === '' ? null : display}>
        <HistoryList />
      </Screen>
    );
  }
  return (
    <Screen>
      <ScrollBody contentContainerStyle={!isTall && styles.wideContent}>
        {display}
        <Keypad
          rows={isTall ? TALL_KEYPAD : WIDE_KEYPAD}
          onPressKey={pressKey}
          style={[isTall ? tallKeypadStyle : styles.wideKeypad, handleMargin]}
        />
      </ScrollBody>
    </Screen>
  );
}

const useStyles = createStylesHook(({ isCompact }) => ({
  tallDisplay: { flexGrow: 1, alignItems: 'flex-end', paddingRight: SPACING.sm },
  // As high as a sum with its result, so that the keys stay in place when an error replaces it.
  wideDisplay: { minHeight: isCompact ? 44 : 64, paddingRight: SPACING.xs },
  wideContent: { paddingTop: 0, gap: SPACING.xs },
  wideKeypad: { flexGrow: 1 },
}));
