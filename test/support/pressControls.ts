import { fireEvent, screen } from '@testing-library/react-native';

export async function pressControl(role: 'button' | 'checkbox' | 'tab', name: string | RegExp) {
  await fireEvent.press(await screen.findByRole(role, { name }));
}

/** Opens a window's keypad on the field `label`, presses `keys` and closes the keypad. */
export async function typeOnKeypad(label: string, keys: Iterable<string>) {
  await pressControl('button', new RegExp(`^${label}: `));
  for (const key of [...keys, 'Done']) await pressControl('button', key);
}
