// Stripe's units differ from ISO 4217 for some currencies, so `Intl` cannot supply them.
const ZERO_DECIMAL_CURRENCIES = 'BIF CLP DJF GNF JPY KMF KRW MGA PYG RWF VND VUV XAF XOF XPF'.split(
  ' ',
);
const THREE_DECIMAL_CURRENCIES = 'BHD JOD KWD OMR TND'.split(' ');

/** Converts Stripe's integer amount to the main unit of the upper-case `currency`. */
export function convertStripeAmount(unitAmount: number, currency: string): number {
  if (ZERO_DECIMAL_CURRENCIES.includes(currency)) return unitAmount;
  return unitAmount / (THREE_DECIMAL_CURRENCIES.includes(currency) ? 1000 : 100);
}
