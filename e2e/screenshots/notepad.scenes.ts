import type { PreviewApp } from '../support/PreviewApp';
import { defineScenes } from './defineScenes';

const toolId = 'notepad';

const NOTES = {
  herbs: {
    title: 'Herb run',
    body: 'Falador: Explorer’s ring\nArdougne: cloak\nCatherby: Camelot teleport\nHosidius: Xeric’s talisman\nFarming Guild: skills necklace\n\nBring 5 ranarr seeds, ultracompost, magic secateurs and a spade.',
  },
  vorkath: {
    title: 'Vorkath inventory for long trips with the dragon hunter crossbow',
    body: 'Extended super antifire, anti-venom+, ranging potion, 3 prayer potions, rune pouch, house teleport, manta rays.',
  },
  split: { title: '', body: 'Bandos split\nTassets 21.4m between three' },
  short: { title: 'World 302 for trading', body: '' },
};

async function seedNotes(app: PreviewApp) {
  for (const [index, [id, note]] of Object.entries(NOTES).entries()) {
    const updatedAtMs = Date.now() - 20 ** index * 120_000;
    await app.seedRecord(`notes/${id}`, { ...note, createdAtMs: 1 }, updatedAtMs);
  }
}

defineScenes('notepad', [
  { name: 'first-use', destination: { toolId } },
  { name: 'filled', destination: { toolId }, arrange: seedNotes },
  {
    name: 'search',
    destination: { toolId },
    arrange: seedNotes,
    act: (surface) => surface.getByLabel('Search notes').fill('teleport'),
  },
  { name: 'editor', destination: { toolId, params: { noteId: 'herbs' } }, arrange: seedNotes },
  {
    name: 'over-limit',
    destination: { toolId, params: { noteId: 'vorkath' } },
    arrange: seedNotes,
    act: (surface) => surface.getByLabel('Note text').fill('x'.repeat(25_000)),
  },
]);
