export interface WikiApi {
  /** The titles of the pages that `query` starts, best first. */
  getSuggestions(query: string): Promise<string[]>;
}
