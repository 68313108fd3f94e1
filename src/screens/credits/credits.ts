/** The exact wording that Jagex's Fan Content Policy requires. */
export const JAGEX_NOTICE =
  "Created using intellectual property belonging to Jagex Limited under the terms of Jagex's Fan Content Policy. This content is not endorsed by or affiliated with Jagex.";

interface Credit {
  name: string;
  /** What the app takes from it, then its notice and licence. */
  description: string;
  url: string;
}

export const CREDIT_SECTIONS: { title: string; credits: Credit[] }[] = [
  {
    title: 'Game data',
    credits: [
      {
        name: 'Old School RuneScape Wiki',
        description:
          'Prices, map tiles, clue drawings, quest and diary facts, and the optimal quest orders. CC BY-NC-SA 3.0.',
        url: 'https://oldschool.runescape.wiki',
      },
      {
        name: 'RuneLite',
        description:
          'Clues, skill actions, timers, map locations, and item and mode icons. Copyright (c) 2016-2017, Adam <Adam@sigterm.info>. BSD 2-Clause.',
        url: 'https://github.com/runelite/runelite',
      },
      {
        name: 'Quest Helper',
        description:
          'The facts behind the quest guides and diaries. The guide text is model-written and was not checked in the game. Copyright (c) 2020, Zoinkwiz. BSD 2-Clause.',
        url: 'https://github.com/Zoinkwiz/quest-helper',
      },
      {
        name: 'Wise Old Man',
        description: 'XP tracking and hiscores icons. Copyright (c) 2020 Ruben Amendoeira. MIT.',
        url: 'https://wiseoldman.net',
      },
      {
        name: 'Shortest Path',
        description:
          'Fairy ring positions and requirements. Copyright (c) 2025, Skretzo. BSD 2-Clause.',
        url: 'https://github.com/Skretzo/shortest-path',
      },
      {
        name: 'Clue Details',
        description: 'Key monster positions, by Zoinkwiz. BSD 2-Clause.',
        url: 'https://github.com/Zoinkwiz/clue-details',
      },
      {
        name: 'Emote Clue Items',
        description: 'STASH unit names, by larsvansoest. BSD 2-Clause.',
        url: 'https://github.com/larsvansoest/emote-clue-items',
      },
      {
        name: 'Group Ironmen',
        description: 'Map label positions. Copyright (c) 2022, Christopher Brown. BSD 2-Clause.',
        url: 'https://github.com/christoabrown/group-ironmen',
      },
      {
        name: 'Explv’s Map',
        description: 'Map labels, by Explv. ISC.',
        url: 'https://github.com/Explv/Explv.github.io',
      },
      {
        name: 'osrs-wiki-parser',
        description: 'Quest facts. Copyright (c) 2024 pajlada. MIT.',
        url: 'https://github.com/pajlads/osrs-wiki-parser',
      },
      {
        name: 'osrsreboxed-db',
        description: 'Which items are members-only, by 0xNeffarion. GPL-3.0.',
        url: 'https://github.com/0xNeffarion/osrsreboxed-db',
      },
    ],
  },
  {
    title: 'Icons and fonts',
    credits: [
      {
        name: 'game-icons.net',
        description:
          'Tool icons by Lorc, Delapouite and other artists. CC BY 3.0; tap for the licence.',
        url: 'https://creativecommons.org/licenses/by/3.0/',
      },
      {
        name: 'Lucide',
        description: 'Control icons by the Lucide contributors. ISC.',
        url: 'https://lucide.dev/license',
      },
      {
        name: 'osrs-tools',
        description: 'Packages the skill icons, which are Jagex’s artwork. MIT.',
        url: 'https://github.com/jamescer/osrs-tools',
      },
      {
        name: 'Alegreya',
        description: 'Copyright 2011 The Alegreya Project Authors. SIL Open Font License 1.1.',
        url: 'https://openfontlicense.org',
      },
      {
        name: 'Source Sans 3',
        description: 'Copyright 2010-2020 Adobe. SIL Open Font License 1.1.',
        url: 'https://openfontlicense.org',
      },
    ],
  },
];
