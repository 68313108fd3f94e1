import { createNumberInput, type NumberInput, type NumberRange } from './numberInput';
import { useNumberDrafts } from './useNumberDrafts';

/** An input that starts empty and keeps its text among the drafts of `formId`. */
export function useDraftInput(formId: string, label: string, range: NumberRange): NumberInput {
  const { drafts, updateDrafts } = useNumberDrafts(formId);
  return createNumberInput({
    label,
    range,
    text: drafts[label] ?? '',
    onChangeText: (text) => updateDrafts({ [label]: text }),
  });
}
