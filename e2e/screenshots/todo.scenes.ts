import type { PreviewApp } from '../support/PreviewApp';
import { defineScenes } from './defineScenes';

const toolId = 'todo';

const TODOS = {
  'player.level-goals/oak tree/agility': {
    text: 'Get 99 Agility',
    skillId: 'agility',
    targetLevel: 99,
  },
  'todos/seeds': { text: 'Buy ranarr seeds', skillId: 'farming' },
  'todos/quests': {
    text: 'Finish Recipe for Disaster, then buy the gloves and start on the Fremennik diary',
  },
  'player.level-goals/oak tree/attack': {
    text: 'Get 40 Attack',
    skillId: 'attack',
    targetLevel: 40,
    isDone: true,
    hasReachedTarget: true,
  },
  'todos/cape': { text: 'Fire cape', isDone: true },
};

async function seedTodos(app: PreviewApp) {
  await app.seedDefaultPlayer('Oak Tree');
  const defaults = { isDone: false, skillId: null, targetLevel: null, hasReachedTarget: false };
  for (const [order, [key, todo]] of Object.entries(TODOS).entries()) {
    await app.seedRecord(key, { ...defaults, ...todo, order, createdAtMs: 1 });
  }
}

defineScenes('todo', [
  { name: 'first-use', destination: { toolId } },
  { name: 'filled', destination: { toolId }, arrange: seedTodos },
  {
    name: 'dragging',
    destination: { toolId },
    arrange: seedTodos,
    async act(surface, { page }) {
      const handle = surface.getByLabel('Reorder Get 99 Agility');
      await handle.hover();
      const { x = 0, y = 0 } = (await handle.boundingBox()) ?? {};
      await page.mouse.down();
      await page.mouse.move(x, y + 100, { steps: 4 });
    },
  },
  {
    name: 'empty-text',
    destination: { toolId },
    arrange: seedTodos,
    act: (surface) => surface.getByRole('button', { name: 'Add', exact: true }).click(),
  },
  { name: 'editor', destination: { toolId, params: { todoId: 'agility' } }, arrange: seedTodos },
]);
