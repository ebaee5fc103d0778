import {SECOND_MS} from '../../../../../utils/time';

const MAX_RECONNECT_DELAY_MS = 30 * SECOND_MS;
/** A fleet uploads all the time, and each refresh costs three requests. */
const MIN_REFRESH_INTERVAL_MS = 3 * SECOND_MS;
const SESSION_CLOSE_CODES = [4401, 4403];

interface LiveHandlers {
  onChange(): void;
  onConnectionChange(isConnected: boolean): void;
}

/** Limits the rate of `refresh`, and postpones it while the tab is hidden. */
function throttleRefresh(refresh: () => void): () => void {
  let isPending = false;
  let isThrottled = false;
  const runPendingRefresh = () => {
    if (isPending && !isThrottled && !document.hidden) {
      isPending = false;
      isThrottled = true;
      refresh();
      setTimeout(() => {
        isThrottled = false;
        runPendingRefresh();
      }, MIN_REFRESH_INTERVAL_MS);
    }
  };
  document.addEventListener('visibilitychange', runPendingRefresh);
  return () => {
    isPending = true;
    runPendingRefresh();
  };
}

export function subscribeToLiveUpdates({
  onChange,
  onConnectionChange,
}: LiveHandlers): void {
  const requestRefresh = throttleRefresh(onChange);
  let failureCount = 0;

  function openSocket(): void {
    const socket = new WebSocket(
      `${window.location.origin.replace(/^http/, 'ws')}/portal/live`,
    );
    // The first message also refreshes, for the changes made while the socket was closed.
    socket.addEventListener('message', () => {
      failureCount = 0;
      onConnectionChange(true);
      requestRefresh();
    });
    socket.addEventListener('close', ({code}) => {
      onConnectionChange(false);
      if (SESSION_CLOSE_CODES.includes(code)) {
        window.location.reload();
        return;
      }
      setTimeout(
        openSocket,
        Math.min(SECOND_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS),
      );
      failureCount += 1;
    });
  }

  openSocket();
}
