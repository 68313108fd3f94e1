// SCAFFOLD
export type PricesApi = object;
