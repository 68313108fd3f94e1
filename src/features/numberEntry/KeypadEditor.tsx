import arrowRightIcon from '@iconify-icons/lucide/arrow-right-to-line';
import deleteIcon from '@iconify-icons/lucide/delete';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { applyAlpha } from '../../ui/colors';
import { Keypad, type KeypadKey } from '../../ui/Keypad';
import { Fill, Row } from '../../ui/layout';
import { useResizeHandleMargin } from '../../ui/useResizeHandleMargin';
import { Text } from '../../ui/Text';
import { createStylesHook, SPACING } from '../../ui/theme';
import { BACKSPACE_KEY, editNumberText } from './editNumberText';
import { isSmallRange, type NumberInput } from './numberInput';

const NEXT_KEY = 'next';
const DONE_KEY = 'Done';

function createKeyRows({ range }: NumberInput, hasNextInput: boolean): KeypadKey[][] {
  const createDigitKeys = (digits: string): KeypadKey[] => [...digits].map((value) => ({ value }));
  const createSuffixKey = (value: string, label: string, factor: number): KeypadKey => ({
    value,
    label,
    kind: 'operator',
    isDisabled: range.max < factor / 10 || isSmallRange(range),
  });
  return [
    [
      ...createDigitKeys('789'),
      createSuffixKey('k', 'Thousand', 1e3),
      createSuffixKey('m', 'Million', 1e6),
      createSuffixKey('b', 'Billion', 1e9),
    ],
    [
      ...createDigitKeys('456'),
      { value: '.', label: 'Point', isDisabled: range.isInteger && isSmallRange(range) },
      { value: BACKSPACE_KEY, label: 'Backspace', icon: deleteIcon, kind: 'operator' },
      {
        value: NEXT_KEY,
        label: 'Next field',
        icon: arrowRightIcon,
        kind: 'operator',
        isDisabled: !hasNextInput,
      },
    ],
    [...createDigitKeys('1230'), { value: DONE_KEY, kind: 'primary', span: 2 }],
  ];
}

interface KeypadEditorProps {
  input: NumberInput;
  /** The form's result, which stays in view while the player types. */
  answer: string;
  onNext?: () => void;
  onDone: () => void;
}

export function KeypadEditor({ input, answer, onNext, onDone }: KeypadEditorProps): ReactNode {
  const styles = useStyles();
  const handleMargin = useResizeHandleMargin();
  const [isSelected, setIsSelected] = useState(true);

  function pressKey(key: string): void {
    if (key === DONE_KEY) return onDone();
    if (key === NEXT_KEY) return onNext?.();
    input.onChangeText(editNumberText(input.text, key, isSelected));
    setIsSelected(false);
  }

  return (
    <View style={styles.editor}>
      <Row style={[styles.display, handleMargin]}>
        <View accessible style={styles.entry}>
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {input.label}
          </Text>
          <Row gap={1}>
            <Text variant="figure" numberOfLines={1} style={isSelected && styles.selection}>
              {input.text}
            </Text>
            <View style={styles.caret} />
          </Row>
        </View>
        <Fill aria-live="polite">
          <Text
            variant={input.error ? 'small' : 'strong'}
            color={input.error ? 'negative' : 'accent'}
            align="right"
            numberOfLines={2}
          >
            {input.error ?? answer}
          </Text>
        </Fill>
      </Row>
      <Keypad
        rows={createKeyRows(input, onNext !== undefined)}
        onPressKey={pressKey}
        style={[styles.keypad, handleMargin]}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors, gutter }) => ({
  editor: { flex: 1, paddingHorizontal: gutter, paddingBottom: SPACING.xs },
  display: { flexGrow: 1, minHeight: 40, paddingHorizontal: SPACING.xs },
  entry: { maxWidth: '60%' },
  selection: { backgroundColor: applyAlpha(colors.accent, 0.25) },
  caret: { width: 2, height: 18, backgroundColor: colors.accent },
  keypad: { flexGrow: 3 },
}));
