/** The two sides of a price, with the colours that the chart and the tiles share. */
export const BUY_SIDE = { label: 'Buy', color: 'accent' } as const;
export const SELL_SIDE = { label: 'Sell', color: 'info' } as const;
