// SCAFFOLD
export type ContentApi = object;
