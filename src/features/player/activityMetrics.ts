/** The hiscores row name of each metric for which capitalising the metric gives another name. */
const IRREGULAR_NAMES = new Map([
  ['bounty_hunter_hunter', 'Bounty Hunter - Hunter'],
  ['bounty_hunter_rogue', 'Bounty Hunter - Rogue'],
  ['calvarion', "Calvar'ion"],
  ['chambers_of_xeric_challenge_mode', 'Chambers of Xeric: Challenge Mode'],
  ['guardians_of_the_rift', 'Rifts closed'],
  ['kreearra', "Kree'Arra"],
  ['kril_tsutsaroth', "K'ril Tsutsaroth"],
  ['last_man_standing', 'LMS - Rank'],
  ['phosanis_nightmare', "Phosani's Nightmare"],
  ['pvp_arena', 'PvP Arena - Rank'],
  ['theatre_of_blood_hard_mode', 'Theatre of Blood: Hard Mode'],
  ['tombs_of_amascut_expert', 'Tombs of Amascut: Expert Mode'],
  ['tzkal_zuk', 'TzKal-Zuk'],
  ['tztok_jad', 'TzTok-Jad'],
  ['vetion', "Vet'ion"],
]);
const IRREGULAR_METRICS = new Map([...IRREGULAR_NAMES].map(([metric, name]) => [name, metric]));
const CLUE_METRIC_PREFIX = 'clue_scrolls_';

/** Wise Old Man's identifier of a hiscores row, which also names the row's icon. */
export function getActivityMetric(activityName: string): string {
  const currentName = activityName.replace(' (Legacy)', '');
  const words = currentName
    .toLowerCase()
    .replaceAll("'", '')
    .match(/[a-z0-9]+/g);
  return IRREGULAR_METRICS.get(currentName) ?? words?.join('_') ?? '';
}

/** The inverse of `getActivityMetric`. It also names a metric that a later game update adds. */
export function getActivityName(metric: string): string {
  if (metric.startsWith(CLUE_METRIC_PREFIX)) {
    return `Clue Scrolls (${metric.slice(CLUE_METRIC_PREFIX.length)})`;
  }
  const words = metric
    .split('_')
    .map((word) => (word === 'of' ? word : word.charAt(0).toUpperCase() + word.slice(1)));
  return IRREGULAR_NAMES.get(metric) ?? words.join(' ');
}
