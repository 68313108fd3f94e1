import { createContext, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Fill } from '../../ui/layout';
import { KeypadEditor } from './KeypadEditor';
import type { NumberInput } from './numberInput';

/** Opens the keypad for the input with the given label. */
export const OpenKeypadContext = createContext<(label: string) => void>(() => undefined);

interface NumberFormProps {
  /** In the order of the keypad's "next field" key. */
  inputs: readonly NumberInput[];
  /** A short form of the result, shown above the keypad. */
  answer: string;
  children: ReactNode;
}

/** Surrounds a screen with `NumberField`s. In a window, the keypad covers it while one is edited. */
export function NumberForm({ inputs, answer, children }: NumberFormProps): ReactNode {
  const [editedLabel, setEditedLabel] = useState<string | null>(null);
  const editedIndex = inputs.findIndex(({ label }) => label === editedLabel);
  const editedInput = inputs[editedIndex];
  const nextInput = inputs[editedIndex + 1];

  return (
    <Fill>
      <Fill aria-hidden={editedInput !== undefined} style={editedInput && styles.covered}>
        <OpenKeypadContext value={setEditedLabel}>{children}</OpenKeypadContext>
      </Fill>
      {editedInput && (
        <Fill style={StyleSheet.absoluteFill}>
          <KeypadEditor
            key={editedInput.label}
            input={editedInput}
            answer={answer}
            onNext={nextInput && (() => setEditedLabel(nextInput.label))}
            onDone={() => setEditedLabel(null)}
          />
        </Fill>
      )}
    </Fill>
  );
}

const styles = StyleSheet.create({ covered: { opacity: 0, pointerEvents: 'none' } });
