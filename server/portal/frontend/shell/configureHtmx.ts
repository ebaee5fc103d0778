import htmx from 'htmx.org';
import {clearRequestError, showRequestError} from './toasts';

const REQUEST_TIMEOUT_MS = 60_000;

export function configureHtmx(): void {
  Object.assign(htmx.config, {
    // The content security policy forbids eval and inline styles.
    allowEval: false,
    includeIndicatorStyles: false,
    attributesToSettle: [],
    // The history cache would keep field data in the browser after sign-out.
    historyCacheSize: 0,
    refreshOnHistoryMiss: true,
    timeout: REQUEST_TIMEOUT_MS,
  });
  document.addEventListener('htmx:sendError', () =>
    showRequestError('network'),
  );
  document.addEventListener('htmx:timeout', () => showRequestError('network'));
  document.addEventListener('htmx:responseError', () =>
    showRequestError('server'),
  );
  document.addEventListener('htmx:afterSwap', () =>
    clearRequestError('network'),
  );
}
