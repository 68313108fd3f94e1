import { fireEvent, screen } from '@testing-library/react-native';
import { AccountSettings } from '../../../src/screens/upgrade/AccountSettings';
import { ServiceError } from '../../../src/services/ServiceError';
import {
  createAccountServices,
  EMAIL_SESSION,
  readIsPro,
} from '../../support/createAccountServices';
import { renderSettingsCard } from '../../support/renderSettingsCard';

const OFFLINE_ERROR = new ServiceError('unreachable', 'No response');

async function renderProAccount() {
  const services = await createAccountServices({ session: EMAIL_SESSION, proAgeMs: 0 });
  return renderSettingsCard(<AccountSettings />, services);
}

async function confirmAction(rowTitle, confirmLabel) {
  await fireEvent.press(await screen.findByText(rowTitle));
  await fireEvent.press(await screen.findByRole('button', { name: confirmLabel }));
}

test('Restore purchase opens the sign-in form', async () => {
  await renderSettingsCard(<AccountSettings />, await createAccountServices());

  await fireEvent.press(await screen.findByText('Restore purchase'));

  expect(await screen.findByLabelText('E-mail address')).toBeOnTheScreen();
});

test.each([
  ['Sign out', /Pro turns off on this phone/],
  ['Delete account', /You lose Pro without a refund/],
])('%s warns before it changes anything', async (rowTitle, expectedWarning) => {
  const runtime = await renderProAccount();

  await fireEvent.press(await screen.findByText(rowTitle));

  expect(await screen.findByText(expectedWarning)).toBeOnTheScreen();
  expect(readIsPro(runtime)).toBe(true);
});

test('sign-out clears Pro and the stored session, also offline', async () => {
  const { services } = await renderProAccount();
  services.accountApi.deleteSession.mockRejectedValue(OFFLINE_ERROR);

  await confirmAction('Sign out', /^Sign out$/);

  expect(await screen.findByText('Upgrade to Pro')).toBeOnTheScreen();
  expect(await services.secureStorage.getItem('session')).toBeNull();
});

test('account deletion clears Pro', async () => {
  const { services } = await renderProAccount();

  await confirmAction('Delete account', /^Delete$/);

  expect(await screen.findByText('Upgrade to Pro')).toBeOnTheScreen();
  expect(services.accountApi.deleteAccount).toHaveBeenCalledWith(EMAIL_SESSION.token);
});

test('a failed deletion is reported and keeps Pro', async () => {
  const runtime = await renderProAccount();
  runtime.services.accountApi.deleteAccount.mockRejectedValue(OFFLINE_ERROR);

  await confirmAction('Delete account', /^Delete$/);

  expect(await screen.findByText(/Not deleted/)).toBeOnTheScreen();
  expect(readIsPro(runtime)).toBe(true);
});
