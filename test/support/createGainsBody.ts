/** `[start, end, gained]` in the provider's form. `gained` defaults to the difference. */
function createChange([start, end, gained = end - start]) {
  return { start, end, gained };
}

/** A synthetic body of Wise Old Man's `/gained`. */
export function createGainsBody(skills, { bosses = {}, startsAt = '2026-10-20T00:00:00Z' } = {}) {
  const skillEntries = Object.entries(skills).map(
    ([metric, { xp, rank = [500, 400], level = [50, 51] }]) => [
      metric,
      { experience: createChange(xp), rank: createChange(rank), level: createChange(level) },
    ],
  );
  const bossEntries = Object.entries(bosses).map(([metric, kills]) => [
    metric,
    { kills: createChange(kills) },
  ]);
  return {
    startsAt,
    endsAt: startsAt && '2026-10-27T00:00:00Z',
    data: {
      skills: Object.fromEntries(skillEntries),
      bosses: Object.fromEntries(bossEntries),
      activities: {},
    },
  };
}
