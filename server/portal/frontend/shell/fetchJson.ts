import {clearRequestError, showRequestError} from './toasts';

/** Resolves to null when the request is aborted, or fails and shows an error. */
export async function fetchJson<Body>(
  path: string,
  parameters: Record<string, string | number>,
  signal?: AbortSignal,
  notFoundBody?: Body,
): Promise<Body | null> {
  const url = new URL(path, window.location.href);
  for (const [name, value] of Object.entries(parameters)) {
    url.searchParams.set(name, String(value));
  }
  try {
    const response = await fetch(url, {signal});
    if (response.redirected) {
      // The session has ended. A reload leads to sign-in and back to this page.
      window.location.reload();
    } else if (response.ok) {
      clearRequestError('network');
      return await response.json();
    } else if (response.status === 404 && notFoundBody) {
      return notFoundBody;
    } else {
      showRequestError('server');
    }
  } catch {
    if (!signal?.aborted) {
      showRequestError('network');
    }
  }
  return null;
}

/** Aborts its previous request, so that a late response cannot replace a newer one. */
export class LatestRequest<Body> {
  private controller?: AbortController;

  constructor(private readonly notFoundBody?: Body) {}

  fetchJson(
    path: string,
    parameters: Record<string, string | number> = {},
  ): Promise<Body | null> {
    this.abort();
    this.controller = new AbortController();
    return fetchJson(
      path,
      parameters,
      this.controller.signal,
      this.notFoundBody,
    );
  }

  abort(): void {
    this.controller?.abort();
  }
}
