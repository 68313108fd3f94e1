import type { ToolRoute } from '../host/toolRoutes';

export interface SearchResult {
  title: string;
  /** The kind of result, or its answer when that is a sentence. */
  subtitle: string;
  /** A short answer, such as a price or a ring code, with a label before it and a note below it. */
  answer?: { label?: string; text: string; note?: string; isStale?: boolean };
  /** Shows the title as an accent figure, for a title that is itself the answer. */
  isTitleFigure?: boolean;
  /** Replaces the icon of the route's tool. */
  icon?: { itemId: number } | { skillId: string };
  route: ToolRoute;
  /** Further names that rank like the title, such as a ring's code and tags. */
  aliases?: readonly string[];
  /** Keeps the result out of the recent results. */
  isTransient?: boolean;
}

/** One kind of result, searched with its tool's own search. */
export interface SearchSource {
  /** Returns the best few results, best first. */
  findResults: (query: string) => SearchResult[];
  /** Builds the index in chunks. */
  warmUp?: () => Promise<void>;
  /** For a source of user data: calls `listener` when its results may have changed. */
  subscribe?: (listener: () => void) => () => void;
}
