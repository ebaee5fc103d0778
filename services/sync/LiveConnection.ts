import type {Unsubscribe} from '../../utils/EventEmitter';
import {MINUTE_MS, SECOND_MS} from '../../utils/time';
import type {LicenceMonitor} from '../auth/LicenceMonitor';
import {Timer} from '../Timer';
import type {SyncEngine} from './SyncEngine';
import type {SyncContext} from './syncTypes';

const MAX_RECONNECT_DELAY_MS = MINUTE_MS;

type LiveMessage = {type: 'ready'} | {type: 'changed'; topic: string};

/**
 * Starts a pull when the server announces a change. The socket is open while
 * the app is in the foreground and online; sync is correct without it.
 */
export class LiveConnection {
  private readonly reconnectTimer: Timer;
  private subscriptions: Unsubscribe[] = [];
  private closeSocket: Unsubscribe | null = null;
  private failureCount = 0;

  constructor(
    private readonly context: Pick<SyncContext, 'api' | 'device'>,
    private readonly sync: SyncEngine,
    private readonly licence: LicenceMonitor,
  ) {
    this.reconnectTimer = new Timer(context.device.clock, () =>
      this.reconnect(),
    );
  }

  start(): void {
    const {network, lifecycle} = this.context.device;
    this.subscriptions = [
      network.subscribe(() => this.reconnect()),
      lifecycle.subscribe(() => this.reconnect()),
    ];
    this.reconnect();
  }

  stop(): void {
    this.subscriptions.forEach(unsubscribe => unsubscribe());
    this.disconnect();
  }

  reconnect(): void {
    const {api, device} = this.context;
    this.disconnect();
    if (
      api.token &&
      device.network.isOnline() &&
      device.lifecycle.isForeground()
    ) {
      this.closeSocket = device.openSocket({
        url: `${device.apiBaseUrl.replace(/^http/, 'ws')}/live`,
        firstMessage: JSON.stringify({token: api.token}),
        onMessage: text => this.handleMessage(JSON.parse(text)),
        onClose: () => this.scheduleReconnect(),
      });
    }
  }

  private disconnect(): void {
    this.reconnectTimer.cancel();
    this.closeSocket?.();
    this.closeSocket = null;
  }

  private handleMessage(message: LiveMessage): void {
    this.failureCount = 0;
    if (message.type === 'ready') {
      // Changes made while the socket was closed were not announced.
      this.sync.pullAll();
    } else if (message.topic === 'licence') {
      this.licence.checkInBackground();
    } else {
      this.sync.pullTopics([message.topic]);
    }
  }

  private scheduleReconnect(): void {
    const delayMs = SECOND_MS * 2 ** this.failureCount;
    this.failureCount += 1;
    this.reconnectTimer.start(Math.min(delayMs, MAX_RECONNECT_DELAY_MS));
  }
}
