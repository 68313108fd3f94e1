export interface NewsArticle {
  /** An HTTPS URL. It identifies the article until the article is retitled. */
  url: string;
  title: string;
  summary: string;
  category: string;
  /** Midnight UTC of the publication day. Null when the feed gives no valid date. */
  publishedAtMs: number | null;
  imageUrl: string | null;
}

export interface NewsApi {
  /** The latest articles, newest first. */
  getArticles(): Promise<NewsArticle[]>;
}
