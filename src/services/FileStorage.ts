// SCAFFOLD
export type FileStorage = object;
