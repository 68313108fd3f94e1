import { act, renderHook } from '@testing-library/react-native';
import { useRetainedRecord } from '../../../src/features/storage/useRetainedRecord';

function renderWithRecord() {
  return renderHook(({ record }) => useRetainedRecord(record), { initialProps: { record: 'Tea' } });
}

test('a retained record outlives its deletion', async () => {
  const { result, rerender } = await renderWithRecord();
  const [, retainRecord] = result.current;
  await act(async () => retainRecord());

  await rerender({ record: undefined });

  expect(result.current[0]).toBe('Tea');
});

test('a record that another screen deletes becomes undefined', async () => {
  const { result, rerender } = await renderWithRecord();

  await rerender({ record: undefined });

  expect(result.current[0]).toBeUndefined();
});
