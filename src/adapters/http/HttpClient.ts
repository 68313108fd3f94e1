export interface HttpRequest {
  method?: 'GET' | 'POST' | 'DELETE';
  query?: Record<string, string | number>;
  headers?: Record<string, string>;
  /** Sent as JSON. */
  body?: object;
  /** Replaces the default of 8 s, for a large download. */
  timeoutMs?: number;
}

interface BinaryResponse {
  status: number;
  headers: Headers;
  bytes: Uint8Array;
}

/** Every method rejects with a `ServiceError`. */
export interface HttpClient {
  /** `parseBody` validates and maps the JSON body. What it throws becomes kind `malformed`. */
  requestJson<Result>(
    url: string,
    parseBody: (body: unknown) => Result,
    request?: HttpRequest,
  ): Promise<Result>;
  requestBytes(url: string, request?: HttpRequest): Promise<BinaryResponse>;
}
