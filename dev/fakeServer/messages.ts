export interface FakeRequest {
  method: string;
  /** Without the query string. */
  path: string;
  query: Record<string, string | undefined>;
  /** Parsed JSON, or the `FormData` of a multipart request. */
  body: unknown;
  token: string | null;
}

export interface FakeResponse {
  status: number;
  /** A string or a `Uint8Array` is sent as it is, any other value as JSON. */
  body: unknown;
  headers?: Record<string, string>;
}
