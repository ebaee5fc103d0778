import {
  AxiosError,
  type AxiosResponse,
  type InternalAxiosRequestConfig as RequestConfig,
} from 'axios';
import {
  CAPTIVE_PORTAL_RESPONSE,
  convertResponse,
} from '../../dev/fakeServer/FakeTransport';
import {FakeClock, flushPromises} from '../../dev/standIns/FakeClock';
import type {ServerConnection} from '../../dev/standIns/ServerConnection';
import {MINUTE_MS, SECOND_MS} from '../../utils/time';
import type {Random, WeightedItems} from './Random';

/** Answers to requests that the server does not handle. */
const FAULT_RESPONSES = {
  serverError: {status: 503, body: '<h1>Service Unavailable</h1>'},
  throttled: {
    status: 429,
    body: {code: 'throttled'},
    headers: {'retry-after': '20'},
  },
  invalidToken: {status: 401, body: {code: 'invalid_token'}},
  captivePortal: CAPTIVE_PORTAL_RESPONSE,
};

type Fault =
  | keyof typeof FAULT_RESPONSES
  | 'droppedRequest'
  | 'droppedResponse'
  | 'lateDuplicate'
  | 'none';

const FAULT_PERCENTAGES: WeightedItems<Fault> = [
  [10, 'droppedRequest'],
  [10, 'droppedResponse'],
  [10, 'lateDuplicate'],
  [3, 'serverError'],
  [2, 'throttled'],
  [1, 'invalidToken'],
  [2, 'captivePortal'],
  [62, 'none'],
];

const DELAY_PROBABILITY = 0.2;
const MAX_DELAY_MS = 10 * SECOND_MS;
const MAX_DUPLICATE_DELAY_MS = 20 * MINUTE_MS;

function createNetworkError(config: RequestConfig): AxiosError {
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
}

/** Connects the phones to `server`, and owns the simulated time. */
export class FaultyNetwork implements ServerConnection {
  readonly clock = new FakeClock(Date.now());
  readonly apiBaseUrl: string;
  hasFaults = false;
  outageEndsAt = 0;
  private readonly serverCalls = new Set<Promise<unknown>>();

  constructor(
    private readonly server: ServerConnection,
    private readonly random: Random,
  ) {
    this.apiBaseUrl = server.apiBaseUrl;
  }

  /** The socket never connects, because sync must be correct without it. */
  openSocket = () => () => {};

  httpAdapter = async (config: RequestConfig): Promise<AxiosResponse> => {
    await this.injectRandomDelay();
    return this.sendRequest(config, this.pickFault()).finally(() =>
      this.injectRandomDelay(),
    );
  };

  hasOutage(): boolean {
    return this.clock.now() < this.outageEndsAt;
  }

  /** Also waits for delayed responses, one of which can be a 401. */
  async removeFaults(): Promise<void> {
    this.hasFaults = false;
    await this.advanceTime(MAX_DELAY_MS);
  }

  /** Resolves when all that remains to be done waits for a later time. */
  async advanceTime(durationMs: number): Promise<void> {
    await this.clock.advance(durationMs);
    while (this.serverCalls.size > 0) {
      await Promise.allSettled(this.serverCalls);
      await flushPromises();
    }
  }

  private pickFault(): Fault {
    if (!this.hasFaults) {
      return 'none';
    }
    return this.hasOutage()
      ? 'serverError'
      : this.random.pickWeighted(FAULT_PERCENTAGES);
  }

  private async sendRequest(
    config: RequestConfig,
    fault: Fault,
  ): Promise<AxiosResponse> {
    switch (fault) {
      case 'none':
        return this.callServer(config);
      case 'droppedRequest':
        throw createNetworkError(config);
      case 'droppedResponse':
        await this.callServer(config);
        throw createNetworkError(config);
      case 'lateDuplicate':
        this.clock.setTimeout(
          () => this.callServer(config).catch(() => {}),
          this.random.getInteger(1, MAX_DUPLICATE_DELAY_MS),
        );
        return this.callServer(config);
      default:
        return convertResponse(FAULT_RESPONSES[fault], config);
    }
  }

  /** Cancelling a request does not recall it from the network. */
  private callServer(config: RequestConfig): Promise<AxiosResponse> {
    const call = this.server.httpAdapter({...config, signal: undefined});
    this.serverCalls.add(call);
    return call.finally(() => this.serverCalls.delete(call));
  }

  /** Lets edits, kills and sign-outs happen in the middle of a request. */
  private async injectRandomDelay(): Promise<void> {
    if (this.hasFaults && this.random.getBoolean(DELAY_PROBABILITY)) {
      const delayMs = this.random.getInteger(1, MAX_DELAY_MS);
      await new Promise<void>(resolve =>
        this.clock.setTimeout(resolve, delayMs),
      );
    }
  }
}
