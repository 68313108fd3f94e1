import type { PreviewApp } from '../support/PreviewApp';
import { seedMap } from '../support/seedMap';
import { defineScenes, type Scene } from './defineScenes';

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

function seedStep(app: PreviewApp, questId: string, stepId: string) {
  const position = { stepId, stepIndex: 0, visitedAtMs: 1 };
  return app.seedRecord(`player.quest-guide-positions/_/${questId}`, position);
}

function createStepScene(name: string, questId: string, stepId: string): Scene {
  return { name, destination: getSteps(questId), arrange: (app) => seedStep(app, questId, stepId) };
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
  createStepScene('longest-step', 'garden-of-tranquillity', '12-3'),
  createStepScene('many-options', 'tower-of-life', '4-4'),
  {
    ...createStepScene('many-details', 'the-curse-of-arrav', '2-4-added-1'),
    async act(surface, _app, isWindow) {
      if (isWindow) await surface.getByRole('button', { name: 'Show more' }).click();
    },
  },
  {
    ...createStepScene('finished', 'cooks-assistant', '5-1'),
    act: (surface) => surface.getByRole('button', { name: 'Finish' }).click(),
  },
  {
    name: 'start-on-map',
    destination: getDetail('cooks-assistant'),
    arrange: seedMap,
    act: (surface) =>
      surface.getByText('Start', { exact: true }).evaluate((element) => element.scrollIntoView()),
  },
  {
    name: 'step-on-map',
    destination: getSteps('cooks-assistant'),
    arrange: seedMap,
    act: (surface) => surface.getByRole('button', { name: 'Show on map' }).first().click(),
  },
  { name: 'not-found', destination: getDetail('unknown') },
  { name: 'routes', destination: getSteps('shield-of-arrav') },
  { name: 'assigned-route', destination: getSteps('curse-of-the-empty-lord') },
]);
