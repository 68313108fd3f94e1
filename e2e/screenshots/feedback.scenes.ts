import { expect } from '../support/fixtures';
import { defineScenes } from './defineScenes';

defineScenes('feedback', [
  {
    name: 'first-use',
    destination: 'settings',
    act: (surface) => surface.getByText('Feedback form').click(),
  },
  {
    name: 'failed',
    destination: 'settings',
    async act(surface, app) {
      await surface.getByText('Feedback form').click();
      await app.setOnline(false);
      await surface.getByLabel('Message').fill('A bank value tool would be great.');
      await surface.getByRole('button', { name: 'Send' }).click();
      await expect(surface.getByText('Your message is saved here.')).toBeVisible();
    },
  },
]);
