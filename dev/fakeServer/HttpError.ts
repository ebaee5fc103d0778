/** A handler throws this to answer with the API's error format. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly detail: string = code,
    readonly fields?: Record<string, string[]>,
  ) {
    super(`${status} ${code}: ${detail}`);
  }
}

export function createNotFoundError(): HttpError {
  return new HttpError(404, 'not_found', 'Not found.');
}
