const HOUR_SECONDS = 3600;
const DAY_SECONDS = 24 * HOUR_SECONDS;

export const LOOKBACKS = new Map([
  ['6h', { span: 6 * HOUR_SECONDS, timestep: 300 }],
  ['24h', { span: DAY_SECONDS, timestep: 300 }],
  ['7d', { span: 7 * DAY_SECONDS, timestep: HOUR_SECONDS }],
  ['30d', { span: 30 * DAY_SECONDS, timestep: 6 * HOUR_SECONDS }],
  ['6m', { span: 182 * DAY_SECONDS, timestep: DAY_SECONDS }],
  ['1y', { span: 365 * DAY_SECONDS, timestep: DAY_SECONDS }],
]);

/** The period in days and the relative amplitude of each wave that moves a price. */
const PRICE_WAVES = [
  [0.23, 0.004],
  [1, 0.009],
  [3.7, 0.01],
  [23, 0.04],
  [210, 0.13],
] as const;

/** A repeatable value from 0 to 1 for a pair of numbers. */
function getNoise(first: number, second: number): number {
  return Math.abs(Math.sin(first * 12.9898 + second * 78.233) * 43758.5453) % 1;
}

/** The price `ageSeconds` ago, relative to the present price. */
function getPriceFactor(itemId: number, ageSeconds: number): number {
  return PRICE_WAVES.reduce((factor, [periodDays, amplitude]) => {
    const phase = getNoise(itemId, periodDays) * 2 * Math.PI;
    const angle = (ageSeconds / DAY_SECONDS / periodDays) * 2 * Math.PI;
    return factor + amplitude * (Math.sin(phase + angle) - Math.sin(phase));
  }, 1);
}

/** A `/timeseries` body that ends at `price`. The dearer an item, the more gaps its history has. */
export function createSampleHistory(
  itemId: number,
  price: number | null,
  { span, timestep }: { span: number; timestep: number },
): object {
  const endTimestamp = Math.floor(Date.now() / 1000 / timestep) * timestep;
  const startTimestamp = endTimestamp - span;
  const data = [];

  for (let timestamp = startTimestamp; price && timestamp < endTimestamp; timestamp += timestep) {
    const meanVolume = (timestep * 10) / price ** 0.42;
    const basePrice = price * getPriceFactor(itemId, endTimestamp - timestamp);
    const [high, low] = [1, 0.988].map((spread) => {
      const noise = getNoise(timestamp, itemId * spread);
      const volume = Math.floor(meanVolume * (0.2 + 1.6 * noise) + noise);
      const average = basePrice * spread * (0.997 + 0.006 * getNoise(timestamp, spread));
      return { volume, average: volume === 0 ? null : Number(average.toFixed(2)) };
    });
    if (!high?.volume && !low?.volume) continue;
    data.push({
      timestamp,
      avgHighPrice: high?.average,
      avgLowPrice: low?.average,
      highPriceVolume: high?.volume,
      lowPriceVolume: low?.volume,
    });
  }
  return { data, itemId, startTimestamp, endTimestamp, timestep };
}
