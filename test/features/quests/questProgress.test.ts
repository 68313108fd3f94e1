import {
  getMissingPrerequisites,
  getQuestPoints,
  hasFinishedAllQuests,
} from '../../../src/features/quests/questProgress';
import { createQuestsById, questsContent } from '../../../src/features/quests/quests';
import { createTestRuntime } from '../../support/createTestRuntime';

const runtime = createTestRuntime();
const { records: quests } = runtime.getSingleton(questsContent);
const questsById = runtime.getSingleton(createQuestsById);

function createFinishedStates(questIds: string[]) {
  return new Map(questIds.map((id) => [id, 'finished' as const]));
}

test('a subquest gives its point before its parent is finished', () => {
  expect(getQuestPoints(quests, createFinishedStates(['recipe-for-disaster-evil-dave']))).toBe(1);
});

test('finishing everything counts no subquest twice', () => {
  expect(getQuestPoints(quests, createFinishedStates([...questsById.keys()]))).toBe(357);
});

test('a started quest gives no points', () => {
  expect(getQuestPoints(quests, new Map([['cooks-assistant', 'started']]))).toBe(0);
});

test('the quest cape needs no miniquest', () => {
  const states = createFinishedStates(
    quests.filter(({ type }) => type === 'quest').map(({ id }) => id),
  );

  expect(hasFinishedAllQuests(quests, states)).toBe(true);
});

test('missing prerequisites are transitive', () => {
  expect(getMissingPrerequisites('underground-pass', questsById, new Map())).toEqual(
    createFinishedStates(['biohazard', 'plague-city']),
  );
});

test('a finished prerequisite is not missing', () => {
  expect(
    getMissingPrerequisites('biohazard', questsById, createFinishedStates(['plague-city'])).size,
  ).toBe(0);
});

test('a prerequisite that only has to be started is not marked finished', () => {
  expect(
    getMissingPrerequisites('recipe-for-disaster-sir-amik-varze', questsById, new Map()).get(
      'legends-quest',
    ),
  ).toBe('started');
});

test('starting a miniquest does not imply the quests that its later parts need', () => {
  const missingStates = getMissingPrerequisites('dragon-slayer-ii', questsById, new Map());

  expect(missingStates.has('tai-bwo-wannai-trio')).toBe(false);
});
