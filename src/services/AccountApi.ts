// SCAFFOLD
export type AccountApi = object;
