// SCAFFOLD
export type EntitlementApi = object;
