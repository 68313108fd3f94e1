// SCAFFOLD
export type MapApi = object;
