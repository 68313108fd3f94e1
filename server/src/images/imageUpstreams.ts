/** The valid ids of each kind of image, and the factor by which it is enlarged. */
export const IMAGE_KINDS = {
  items: { idPattern: /^(0|[1-9]\d{0,5})$/, scale: 4 },
  metrics: { idPattern: /^[a-z0-9_]{1,64}$/, scale: 4 },
  modes: { idPattern: /^[a-z0-9_]{1,64}$/, scale: 4 },
  'map-clues': { idPattern: /^Map_clue_[\w'()-]{1,80}$/, scale: 1 },
};

export type ImageKind = keyof typeof IMAGE_KINDS;

export interface WikiItemUpstreams {
  /** The price mapping, whose rows name each item's image file. */
  mappingUrl: string;
  imageDirectoryUrl: string;
}

/** The URL of the directory that holds each kind's `<id>.png`. An omitted kind is not served. */
export interface ImageUpstreams extends Partial<Record<ImageKind, string>> {
  /** The source of an icon that `items` does not have. */
  itemFallback?: WikiItemUpstreams;
}

const WIKI_IMAGE_DIRECTORY_URL = 'https://oldschool.runescape.wiki/images';

export const IMAGE_UPSTREAMS: ImageUpstreams = {
  items: 'https://static.runelite.net/cache/item/icon',
  metrics: 'https://wiseoldman.net/img/metrics',
  modes:
    'https://raw.githubusercontent.com/runelite/runelite/master/runelite-client/src/main/resources/net/runelite/client/plugins/hiscore',
  'map-clues': WIKI_IMAGE_DIRECTORY_URL,
  itemFallback: {
    mappingUrl: 'https://prices.runescape.wiki/api/v2/osrs/mapping',
    imageDirectoryUrl: WIKI_IMAGE_DIRECTORY_URL,
  },
};
