import { fireEvent, screen } from '@testing-library/react-native';
import { act } from 'react';
import { ServiceError } from '../../../src/services/ServiceError';
import {
  createAccountServices,
  createBackendError,
  EMAIL_SESSION,
  readIsPro,
  VALID_CODE,
} from '../../support/createAccountServices';
import { renderApp } from '../../support/renderApp';

async function pressButton(name) {
  await fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

async function submitEmail(text) {
  await fireEvent.changeText(await screen.findByLabelText('E-mail address'), text);
  await pressButton('Send code');
}

async function enterCode(text) {
  await fireEvent.changeText(await screen.findByLabelText('6-digit code'), text);
}

async function renderRestoreForm(options) {
  return renderApp('/upgrade?view=restore', { services: await createAccountServices(options) });
}

/** Presses Upgrade as a signed-in user. `stateAfterCheckout` applies when the browser closes. */
async function runCheckout(stateAfterCheckout) {
  const services = await createAccountServices({ session: EMAIL_SESSION });
  services.browser.openUrl = async () =>
    void Object.assign(services.entitlementApi.state, stateAfterCheckout);
  const app = await renderApp('/upgrade', { services });
  await pressButton('Upgrade');
  return app;
}

describe('the offer', () => {
  test('shows the backend’s price', async () => {
    await renderApp('/upgrade', { services: await createAccountServices() });

    expect(await screen.findByText(/4[.,]99/)).toBeOnTheScreen();
  });

  test('has no Upgrade button in an unsupported region', async () => {
    const services = await createAccountServices();
    services.entitlementApi.state.price = null;

    await renderApp('/upgrade', { services });

    expect(await screen.findByText('Upgrade not available in your region')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Upgrade' })).toBeNull();
  });

  test('has no Upgrade button on a platform without floating windows', async () => {
    const services = await createAccountServices();
    services.overlay.store.setState({ permissionStatus: 'unsupported' });

    await renderApp('/upgrade', { services });

    expect(await screen.findByText(/which need Android/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Upgrade' })).toBeNull();
  });

  test('explains a missing price while offline', async () => {
    const services = await createAccountServices();
    services.isOnline.set(false);

    await renderApp('/upgrade', { services });

    expect(await screen.findByText(/You’re offline/)).toBeOnTheScreen();
  });

  test('loads the price on Retry after a timeout', async () => {
    const services = await createAccountServices();
    services.entitlementApi.state.error = new ServiceError('timeout', 'No response');
    await renderApp('/upgrade', { services });
    await screen.findByText('The server took too long to answer.');
    services.entitlementApi.state.error = null;

    await pressButton('Retry');

    expect(await screen.findByText(/4[.,]99/)).toBeOnTheScreen();
  });
});

describe('a purchase', () => {
  test('opens the checkout only after the address is verified', async () => {
    const { services } = await renderApp('/upgrade', { services: await createAccountServices() });
    await pressButton('Upgrade');
    await submitEmail('player@example.com');
    expect(services.system.browserUrls).toEqual([]);

    await enterCode(VALID_CODE);
    await screen.findByText('Payment not completed');

    expect(services.system.browserUrls).toEqual(['https://checkout.example/payment-1']);
  });

  test('that is paid shows Pro', async () => {
    await runCheckout({ status: 'active' });

    expect(await screen.findByText('You have Pro')).toBeOnTheScreen();
  });

  test('that is refused shows "Payment not completed" and gives no Pro', async () => {
    const { runtime } = await runCheckout({ status: null });

    expect(await screen.findByText('Payment not completed')).toBeOnTheScreen();
    expect(readIsPro(runtime)).toBe(false);
  });

  test('that is pending becomes Pro without another press', async () => {
    const { services } = await runCheckout({ status: 'pending' });
    await screen.findByText('Payment pending');

    services.entitlementApi.state.status = 'active';
    await act(() => jest.advanceTimersByTimeAsync(15_000));

    expect(screen.getByText('You have Pro')).toBeOnTheScreen();
  });

  test('whose result cannot be read is not reported as refused', async () => {
    await runCheckout({ error: new ServiceError('unreachable', 'No response') });

    expect(await screen.findByText(/Your payment isn’t confirmed yet/)).toBeOnTheScreen();
  });

  test('by a user who already paid restores Pro without a checkout', async () => {
    const services = await createAccountServices({ status: 'active' });
    services.entitlementApi.createCheckout = () =>
      Promise.reject(createBackendError('ALREADY_PURCHASED'));
    await renderApp('/upgrade', { services });
    await pressButton('Upgrade');
    await submitEmail('player@example.com');

    await enterCode(VALID_CODE);

    expect(await screen.findByText('You have Pro')).toBeOnTheScreen();
  });

  test('with an expired session asks for the address again', async () => {
    const services = await createAccountServices({ session: EMAIL_SESSION });
    services.entitlementApi.createCheckout = () =>
      Promise.reject(createBackendError('INVALID_SESSION'));
    await renderApp('/upgrade', { services });

    await pressButton('Upgrade');

    expect(await screen.findByLabelText('E-mail address')).toBeOnTheScreen();
  });
});

describe('Restore', () => {
  test('gives Pro for a code that is pasted with a space', async () => {
    await renderRestoreForm({ status: 'active' });
    await submitEmail('player@example.com');

    await enterCode('123 456');

    expect(await screen.findByText('You have Pro')).toBeOnTheScreen();
  });

  test('names the address that has no purchase', async () => {
    await renderRestoreForm();
    await submitEmail('player@example.com');

    await enterCode(VALID_CODE);

    expect(await screen.findByText(/No Pro purchase found for player@example/)).toBeOnTheScreen();
  });

  test('normalises the address', async () => {
    const { services } = await renderRestoreForm();

    await submitEmail(' Player@Example.com ');
    await screen.findByText('Check your inbox');

    expect(services.accountApi.requestSignInCode).toHaveBeenCalledWith('player@example.com');
  });

  test.each([
    ['spaces', '  ', 'Enter your e-mail address.'],
    ['emoji and markup', '🐉 <b>مرحبا</b>', 'Enter an address like name@example.com.'],
    ['a long paste', `${'a'.repeat(100_000)}@example.com`, /at most 254 characters/],
  ])('refuses an address of %s inline', async (_name, text, expectedMessage) => {
    await renderRestoreForm();

    await submitEmail(text);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  test('shows a wrong code’s error beside the field', async () => {
    await renderRestoreForm();
    await submitEmail('player@example.com');

    await enterCode('654321');

    expect(await screen.findByText(/That code isn’t right/)).toBeOnTheScreen();
  });

  test('keeps the address on Back from the code', async () => {
    await renderRestoreForm();
    await submitEmail('player@example.com');
    await screen.findByText('Check your inbox');

    await pressButton('Back');

    expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('player@example.com');
  });
});
