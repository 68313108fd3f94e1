import { fireEvent, screen } from '@testing-library/react-native';
import { act } from 'react';
import { DeviceEventEmitter, Keyboard } from 'react-native';
import { pressControl } from '../../support/pressControls';
import { renderApp } from '../../support/renderApp';

afterEach(() => jest.restoreAllMocks());

async function pressBackButton() {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}

async function openToolChoice() {
  await renderApp('/overlay');
  await pressControl('button', 'Open a window');
  await screen.findByText('Float a tool');
}

test('the back button leaves a screen', async () => {
  await renderApp('/overlay');
  await screen.findByText('No floating windows');

  await pressBackButton();

  expect(await screen.findByRole('heading', { name: 'Runeside' })).toBeOnTheScreen();
});

test('the back button closes a dialog and stays on a screen that a deep link opened', async () => {
  await openToolChoice();

  await pressBackButton();

  expect(screen.queryByText('Float a tool')).toBeNull();
  expect(screen.getByRole('heading', { name: 'Overlay control' })).toBeOnTheScreen();
});

test('the back button clears the search of Home', async () => {
  await renderApp();
  await fireEvent.changeText(await screen.findByLabelText('Search everything'), 'q');

  await pressBackButton();

  expect(screen.getByLabelText('Search everything')).toHaveDisplayValue('');
});

test('a dialog closes the keyboard', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await openToolChoice();

  expect(dismissKeyboard).toHaveBeenCalled();
});
