// SCAFFOLD
export type NewsApi = object;
