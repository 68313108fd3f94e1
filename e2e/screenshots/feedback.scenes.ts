import { expect } from '../support/fixtures';
import { openFeedbackForm } from '../support/openFeedbackForm';
import { defineScenes } from './defineScenes';

defineScenes('feedback', [
  { name: 'first-use', destination: 'home', act: (_surface, app) => openFeedbackForm(app) },
  {
    name: 'failed',
    destination: 'home',
    async act(surface, app) {
      await openFeedbackForm(app);
      await app.setOnline(false);
      await surface.getByLabel('Message').fill('A bank value tool would be great.');
      await surface.getByRole('button', { name: 'Send' }).click();
      await expect(surface.getByText('Your message is saved here.')).toBeVisible();
    },
  },
]);
