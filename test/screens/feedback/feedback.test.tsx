import { fireEvent, screen } from '@testing-library/react-native';
import { readDocument } from '../../../src/features/storage/document';
import { feedbackDraftDocument } from '../../../src/screens/feedback/feedbackDraft';
import { FeedbackSettings } from '../../../src/screens/feedback/FeedbackSettings';
import { ServiceError } from '../../../src/services/ServiceError';
import {
  ANONYMOUS_SESSION,
  createAccountServices,
  createBackendError,
  EMAIL_SESSION,
} from '../../support/createAccountServices';
import { createTestRuntime } from '../../support/createTestRuntime';
import { renderSettingsCard } from '../../support/renderSettingsCard';

const MESSAGE = 'Add a bank tab 🐉 مرحبا <b>';

async function sendMessage(services, text) {
  await renderSettingsCard(<FeedbackSettings />, services);
  await fireEvent.press(await screen.findByText('Feedback form'));
  await fireEvent.changeText(await screen.findByLabelText('Message'), text);
  await fireEvent.press(screen.getByRole('button', { name: 'Send' }));
}

function readDraftAfterRestart(services) {
  return readDocument(createTestRuntime(services), feedbackDraftDocument).message;
}

test('Send feedback opens the mail composer for the support address', async () => {
  const { services } = await renderSettingsCard(
    <FeedbackSettings />,
    await createAccountServices(),
  );

  await fireEvent.press(await screen.findByText('Send feedback'));

  expect(services.system.mailDrafts).toMatchObject([{ recipient: services.supportEmail }]);
});

test('Send feedback opens the form when there is no mail app', async () => {
  const services = await createAccountServices();
  services.mailComposer.composeMail = () => Promise.reject(new Error('No mail app'));
  await renderSettingsCard(<FeedbackSettings />, services);

  await fireEvent.press(await screen.findByText('Send feedback'));

  expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
});

test('the form sends its text unchanged, in a new anonymous session', async () => {
  const services = await createAccountServices();

  await sendMessage(services, MESSAGE);
  await screen.findByText('Thank you');

  expect(services.feedbackApi.sendFeedback).toHaveBeenCalledWith(
    ANONYMOUS_SESSION.token,
    expect.objectContaining({ kind: 'suggestion', message: MESSAGE }),
  );
});

test('a sent message leaves no draft', async () => {
  const services = await createAccountServices();

  await sendMessage(services, MESSAGE);
  await screen.findByText('Thank you');

  expect(readDraftAfterRestart(services)).toBe('');
});

test('a failure is shown, and the draft survives a restart', async () => {
  const services = await createAccountServices();
  services.feedbackApi.sendFeedback.mockRejectedValue(new ServiceError('timeout', 'No response'));

  await sendMessage(services, MESSAGE);

  expect(await screen.findByText(/took too long.*Your message is saved/)).toBeOnTheScreen();
  expect(readDraftAfterRestart(services)).toBe(MESSAGE);
});

test('an expired session does not prevent sending', async () => {
  const services = await createAccountServices({ session: EMAIL_SESSION });
  services.feedbackApi.sendFeedback.mockRejectedValueOnce(createBackendError('INVALID_SESSION'));

  await sendMessage(services, MESSAGE);

  expect(await screen.findByText('Thank you')).toBeOnTheScreen();
});

test.each([
  ['spaces', '  ', 'Write a message first.'],
  ['100,000 characters', 'a'.repeat(100_000), /Shorten the message to 5,000 characters/],
])('a message of %s is refused inline', async (_name, text, expectedMessage) => {
  const services = await createAccountServices();

  await sendMessage(services, text);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(services.feedbackApi.sendFeedback).not.toHaveBeenCalled();
});
