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

function arrangeLongStep(app: PreviewApp) {
  return app.seedRecord('player.quest-guide-positions/_/wanted', {
    stepId: '4-2',
    stepIndex: 0,
    visitedAtMs: 1,
  });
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
  { name: 'no-guide', destination: getDetail('learning-the-ropes'), arrange },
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
  { name: 'long-step', destination: getSteps('wanted'), arrange: arrangeLongStep },
  {
    name: 'expanded-step',
    destination: getSteps('wanted'),
    arrange: arrangeLongStep,
    async act(surface, _app, isWindow) {
      if (isWindow) await surface.getByRole('button', { name: 'Show more' }).click();
    },
  },
  {
    name: 'finished',
    destination: getSteps('cooks-assistant'),
    arrange: (app) =>
      app.seedRecord('player.quest-guide-positions/_/cooks-assistant', {
        stepId: '5-1',
        stepIndex: 10,
        visitedAtMs: 1,
      }),
    act: (surface) => surface.getByRole('button', { name: 'Finish' }).click(),
  },
  { name: 'routes', destination: getSteps('shield-of-arrav') },
]);
