import { getWikiArticleUrl } from '../../src/game/wikiUrls';
import { defineScenes } from './defineScenes';

const destination = { toolId: 'wiki' } as const;

defineScenes('wiki', [
  { name: 'page', destination: { ...destination, params: { url: getWikiArticleUrl('Vorkath') } } },
  {
    name: 'suggestions',
    destination,
    async act(surface) {
      await surface.getByLabel('Search the wiki').fill('dragon');
      await surface.getByRole('button', { name: 'Dragon bones', exact: true }).waitFor();
    },
  },
  {
    name: 'saved-pages',
    destination,
    async arrange(app) {
      for (const title of ['Zulrah/Strategies', 'Slayer training']) {
        await app.seedRecord(`wiki-bookmarks/${title}`, title);
      }
      for (const title of ['Abyssal whip', 'Desert Treasure II - The Fallen Empire/Quick guide']) {
        await app.seedRecord(`wiki-recent-pages/${title}`, title);
      }
    },
    act: (surface) => surface.getByLabel('Bookmarks and recent pages').click(),
  },
  {
    name: 'offline',
    destination,
    async act(surface, app) {
      await app.setOnline(false);
      await surface.getByLabel('Search the wiki').fill('zulrah');
      await surface.getByLabel('Search the wiki').press('Enter');
      await surface.getByText('You’re offline').waitFor();
    },
  },
]);
