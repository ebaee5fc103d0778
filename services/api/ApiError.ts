const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

/**
 * A failed request. `code` is the server's error code, or one of `network`,
 * `cancelled`, `invalid_response` and `http_<status>`.
 */
export class ApiError extends Error {
  name = 'ApiError';

  constructor(
    readonly code: string,
    /** Null when the request got no response from the API. */
    readonly status: number | null = null,
    readonly retryAfterMs: number | null = null,
  ) {
    super(`API request failed with code=${code}, status=${status}`);
  }

  /** Whether the same request would be refused again. */
  get isRejection(): boolean {
    return (
      this.status !== null &&
      this.status >= 400 &&
      this.status < 500 &&
      !RETRYABLE_CLIENT_STATUSES.includes(this.status)
    );
  }
}
