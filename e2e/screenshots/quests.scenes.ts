import ernestGuide from '../../content/quest-guides/ernest-the-chicken.json';
import type { GuideStep } from '../../src/features/quests/questGuide';
import type { PreviewApp } from '../support/PreviewApp';
import { defineScenes } from './defineScenes';

const list = { toolId: 'quests' } as const;
const getDetail = (questId: string) => ({ ...list, params: { questId } });
const getSteps = (questId: string) => ({ ...list, params: { questId, view: 'steps' } });

async function arrange(app: PreviewApp) {
  await app.seedDefaultPlayer('Oak Tree');
  for (const questId of ['sheep-shearer', 'the-restless-ghost', 'rune-mysteries']) {
    await app.seedRecord(`player.quest-states/oak tree/${questId}`, 'finished');
  }
  await app.seedRecord('player.quest-states/oak tree/cooks-assistant', 'started');
  const position = { stepId: '3-2', stepIndex: 4, visitedAtMs: 1 };
  await app.seedRecord('player.quest-guide-positions/oak tree/cooks-assistant', position);
}

defineScenes('quests', [
  { name: 'first-use', destination: list },
  { name: 'list', destination: list, arrange },
  {
    name: 'no-match',
    destination: list,
    act: (surface) => surface.getByLabel('Search quests').fill('zzzz'),
  },
  { name: 'detail', destination: getDetail('cooks-assistant'), arrange },
  { name: 'no-guide', destination: getDetail('recipe-for-disaster'), arrange },
  {
    name: 'prerequisites',
    destination: getDetail('monkey-madness-ii'),
    arrange,
    async act(surface) {
      await surface.getByRole('button', { name: /earlier quests/ }).click();
      await surface.getByText('Quests needed').evaluate((element) => element.scrollIntoView());
    },
  },
  {
    name: 'prerequisite-offer',
    destination: getDetail('monkey-madness-ii'),
    act: (surface) => surface.getByRole('checkbox', { name: 'Mark complete' }).click(),
  },
  { name: 'step', destination: getSteps('cooks-assistant'), arrange },
  {
    name: 'long-step',
    destination: getSteps('ernest-the-chicken'),
    async arrange(app) {
      const steps = ernestGuide.records.flatMap((section): GuideStep[] => section.steps);
      const [longestStep] = steps.sort(
        (first, second) => (second.details?.length ?? 0) - (first.details?.length ?? 0),
      );
      const position = { stepId: longestStep?.id, stepIndex: 0, visitedAtMs: 1 };
      await app.seedRecord('player.quest-guide-positions/_/ernest-the-chicken', position);
    },
  },
  { name: 'routes', destination: getSteps('shield-of-arrav') },
]);
