import type { Locator } from '@playwright/test';
import { seedMap } from '../support/seedMap';
import { defineScenes, type Scene } from './defineScenes';

const search = { toolId: 'clues' } as const;
const gallery = { toolId: 'clues', params: { view: 'maps' } } as const;
const solver = { toolId: 'clues', params: { view: 'hot-cold' } } as const;

const COORDINATE_CLUE_ID = 'coordinate-hard-0248n-0805e';
const EMOTE_CLUE_ID = 'emote-elite-cheer-in-the-shadow-dungeon-equip-a-rune';

function createSearchScene(name: string, query: string): Scene {
  return {
    name,
    destination: search,
    act: (surface) => surface.getByRole('textbox', { name: 'Search clues' }).fill(query),
  };
}

function createCardScene(name: string, clueId: string, hasMap = true): Scene {
  return {
    name: `card-${name}`,
    destination: { toolId: 'clues', params: { clueId } },
    arrange: hasMap ? seedMap : undefined,
  };
}

async function markPosition(surface: Locator): Promise<void> {
  await surface.getByRole('button', { name: 'I’m at…' }).click();
  await surface.getByRole('textbox').fill('edgeville');
  await surface.getByRole('button', { name: /Glory/ }).first().click();
}

defineScenes('clues', [
  { name: 'first-use', destination: search },
  {
    name: 'recent',
    destination: search,
    async arrange(app) {
      await app.seedRecord('clue-tier/default', { tier: 'hard' });
      await app.seedRecord('recent-clues/default', {
        clueIds: [
          COORDINATE_CLUE_ID,
          'cipher-hard-zhlug-rog-pdq',
          EMOTE_CLUE_ID,
          'map-hard-2722-3338',
        ],
      });
    },
  },
  createSearchScene('results', 'search the crate'),
  createSearchScene('digits', '024'),
  createSearchScene('no-results', 'zzzz'),
  createCardScene('coordinate', COORDINATE_CLUE_ID),
  createCardScene('challenge', 'anagram-medium-a-baker'),
  createCardScene('emote', EMOTE_CLUE_ID),
  createCardScene('map-clue', 'map-easy-3166-3361'),
  createCardScene('wilderness-no-map', 'coordinate-elite-1758n-1905e', false),
  createCardScene('not-found', 'unknown', false),
  { name: 'gallery', destination: gallery, arrange: seedMap },
  { name: 'gallery-no-map', destination: gallery },
  { name: 'solver-start', destination: solver, arrange: seedMap },
  {
    name: 'solver-places',
    destination: solver,
    act: (surface) => surface.getByRole('button', { name: 'I’m at…' }).click(),
  },
  { name: 'solver-temperature', destination: solver, arrange: seedMap, act: markPosition },
  {
    name: 'solver-narrowed',
    destination: solver,
    arrange: seedMap,
    async act(surface) {
      await markPosition(surface);
      await surface.getByRole('button', { name: 'Warm' }).click();
    },
  },
  {
    name: 'other-tier',
    destination: { toolId: 'clues' },
    arrange: (app) => app.seedRecord('clue-tier/default', { tier: 'hard' }),
    async act(surface) {
      await surface.getByRole('textbox').fill('speak to hanz');
      await surface.getByText('Closest matches').waitFor();
    },
  },
]);
