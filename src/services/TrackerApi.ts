// SCAFFOLD
export type TrackerApi = object;
