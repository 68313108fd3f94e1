// SCAFFOLD
export type WikiApi = object;
