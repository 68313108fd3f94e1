import { formatNumber, SUFFIX_EXPONENTS } from '../../game/quantity';

const STEP_FACTORS = [1, 2, 5, 10];
const MIN_ABBREVIATED_VALUE = 10_000;
const MAX_FRACTION_DIGITS = 3;

export interface Tick {
  value: number;
  label: string;
}

/** The smallest of 1, 2, 5, 10, 20, 50 and so on that is at least `minStep`. */
function getRoundStep(minStep: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(Math.max(minStep, 1)));
  return magnitude * (STEP_FACTORS.find((factor) => factor * magnitude >= minStep) ?? 1);
}

/** Uses the largest suffix that still tells two ticks `step` apart: `1.462m`, then `1,462.5k`. */
function formatTickValue(value: number, step: number, maxValue: number): string {
  if (value === 0 || maxValue < MIN_ABBREVIATED_VALUE) return formatNumber(value);
  for (const [suffix, exponent] of Object.entries(SUFFIX_EXPONENTS).reverse()) {
    const unit = 10 ** exponent;
    if (maxValue >= unit && step * 10 ** MAX_FRACTION_DIGITS >= unit) {
      return formatNumber(value / unit, MAX_FRACTION_DIGITS) + suffix;
    }
  }
  return formatNumber(value);
}

function listTicks(minValue: number, maxValue: number, step: number): Tick[] {
  const firstValue = Math.ceil(minValue / step) * step;
  const tickCount = Math.floor((maxValue - firstValue) / step) + 1;
  return Array.from({ length: tickCount }, (_, index) => {
    const value = firstValue + index * step;
    return { value, label: formatTickValue(value, step, maxValue) };
  });
}

/** Round whole numbers from `minValue` to `maxValue`: at most `maxStepCount + 1` of them. */
export function getValueTicks(minValue: number, maxValue: number, maxStepCount: number): Tick[] {
  const step = getRoundStep((maxValue - minValue) / maxStepCount);
  const ticks = listTicks(minValue, maxValue, step);
  if (ticks.length > 1) return ticks;
  // One tick shows no scale, so the outermost ticks of the next smaller step replace it.
  return listTicks(minValue, maxValue, getRoundStep(step / 3)).filter(
    (_tick, index, { length }) => index === 0 || index === length - 1,
  );
}
