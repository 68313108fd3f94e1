import cooksAssistantGuide from '../content/quest-guides/cooks-assistant.json';
import curseOfArravGuide from '../content/quest-guides/the-curse-of-arrav.json';
import wantedGuide from '../content/quest-guides/wanted.json';
import type { GuideStep } from '../src/features/quests/questGuide';
import { expect, test } from './support/fixtures';

const STEP_TEXTS = cooksAssistantGuide.records.flatMap(({ steps }) =>
  steps.map(({ text }) => text),
);
const STRIP_ROUTE = {
  toolId: 'quests',
  params: { questId: 'cooks-assistant', view: 'steps' },
} as const;

test('follows a guide to completion in a window, offline, across a restart', async ({ app }) => {
  const restartStepIndex = 3;
  await app.open();
  await app.setOnline(false);
  await app.setDisplaySize(860, 412);
  let questWindow = await app.openWindow({ toolId: 'quests' });
  await questWindow.getByRole('button', { name: /^Cook's Assistant/ }).click();
  await questWindow.getByRole('button', { name: 'Start guide' }).click();

  for (const [index, text] of STEP_TEXTS.entries()) {
    if (index === restartStepIndex) {
      await app.open();
      questWindow = await app.openWindow({ toolId: 'quests' });
      await questWindow.getByRole('button', { name: "Continue Cook's Assistant" }).click();
    }
    await expect(questWindow.getByText(text)).toBeVisible();
    await questWindow
      .getByRole('button', { name: index === STEP_TEXTS.length - 1 ? 'Finish' : 'Next' })
      .click();
  }
  await questWindow.getByRole('button', { name: 'All quests' }).click();

  await expect(
    questWindow.getByRole('checkbox', { name: "Cook's Assistant complete" }),
  ).toBeChecked();
});

test('tap budget: advancing a step from the open strip takes 1 tap', async ({ app }) => {
  await app.open();
  await app.setDisplaySize(860, 412);
  const questWindow = await app.openWindow(STRIP_ROUTE);

  await questWindow.getByRole('button', { name: 'Next' }).click();

  await expect(questWindow.getByText(`Cook's Assistant · 2 of ${STEP_TEXTS.length}`)).toBeVisible();
  await expect(questWindow.getByText(STEP_TEXTS[1]!)).toBeInViewport({ ratio: 1 });
});

test('the Next button keeps its position from step to step', async ({ app }) => {
  await app.open();
  await app.setDisplaySize(860, 412);
  const questWindow = await app.openWindow(STRIP_ROUTE);
  const nextButton = questWindow.getByRole('button', { name: 'Next' });
  await nextButton.click();
  const firstBounds = await nextButton.boundingBox();

  for (let index = 2; index < STEP_TEXTS.length - 1; index += 1) {
    await nextButton.click();
    expect(await nextButton.boundingBox()).toEqual(firstBounds);
  }
});

test('the strip keeps a resized width from step to step', async ({ app }) => {
  const resizedWidth = 300;
  await app.open();
  await app.setDisplaySize(860, 412);
  const questWindow = await app.openWindow(STRIP_ROUTE);
  const nextButton = questWindow.getByRole('button', { name: 'Next' });
  await nextButton.click();

  await app.page.evaluate((width) => {
    const { overlay } = window.preview.services;
    const { id, x, y, height } = overlay.store.getState().windows[0]!;
    overlay.emit('onWindowBoundsChanged', { windowId: id, x, y, width, height });
  }, resizedWidth);

  for (let index = 2; index < STEP_TEXTS.length; index += 1) {
    await nextButton.click();
    await expect(questWindow.getByText(STEP_TEXTS[index]!)).toBeVisible();
    expect((await questWindow.boundingBox())?.width).toBe(resizedWidth);
  }
});

test('the strip regains its landscape width after a rotation and back', async ({ app }) => {
  await app.open('home');
  await app.setDisplaySize(860, 412);
  const questWindow = await app.openWindow(STRIP_ROUTE);
  const getWidth = async () => (await questWindow.boundingBox())?.width;
  const landscapeWidth = await getWidth();

  await app.setDisplaySize(360, 740);
  await expect.poll(getWidth).toBe(360);
  await questWindow.getByRole('button', { name: 'Next' }).click();
  await app.setDisplaySize(860, 412);

  await expect.poll(getWidth).toBe(landscapeWidth);
});

test('the last line of a long step can be reached in a portrait strip', async ({ app }) => {
  const longStep = wantedGuide.records
    .flatMap(({ steps }): GuideStep[] => steps)
    .find(({ details = [] }) => details.length > 5)!;
  await app.seedRecord('player.quest-guide-positions/_/wanted', {
    stepId: longStep.id,
    stepIndex: 0,
    visitedAtMs: 1,
  });
  await app.open();
  await app.setDisplaySize(360, 740);
  const questWindow = await app.openWindow({
    toolId: 'quests',
    params: { questId: 'wanted', view: 'steps' },
  });

  await questWindow.getByRole('button', { name: 'Show more' }).click();
  await questWindow.getByText(longStep.text).hover();
  await app.page.mouse.wheel(0, 2000);

  await expect(questWindow.getByText(longStep.details!.at(-1)!)).toBeInViewport({ ratio: 0.9 });
});

test('the full guide shows the top of a long current step after a rotation', async ({ app }) => {
  const longStep = curseOfArravGuide.records
    .flatMap(({ steps }): GuideStep[] => steps)
    .find(({ details = [] }) => details.length > 15)!;
  await app.seedRecord('player.quest-guide-positions/_/the-curse-of-arrav', {
    stepId: longStep.id,
    stepIndex: 0,
    visitedAtMs: 1,
  });
  await app.open({ toolId: 'quests', params: { questId: 'the-curse-of-arrav', view: 'steps' } });
  const stepText = app.screen.getByText(longStep.text);
  await stepText.waitFor();

  await app.setDisplaySize(800, 360);

  await expect.poll(async () => (await stepText.boundingBox())?.width).toBeGreaterThan(500);
  await expect(stepText).toBeInViewport({ ratio: 1 });
});
