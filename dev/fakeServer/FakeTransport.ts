import axios, {
  AxiosError,
  AxiosHeaders,
  CanceledError,
  type AxiosAdapter,
  type AxiosResponse,
  type InternalAxiosRequestConfig as RequestConfig,
} from 'axios';
import type {Clock} from '../../device/Clock';
import {Faults} from './Faults';
import type {FakeRequest, FakeResponse} from './messages';
import type {Router} from './Router';

export const CAPTIVE_PORTAL_RESPONSE: FakeResponse = {
  status: 200,
  body: '<html><body>Sign in to the guest network</body></html>',
  headers: {'content-type': 'text/html'},
};

/** Carries axios requests to the router, through the configured faults. */
export class FakeTransport {
  readonly faults = new Faults();
  /** Every request that the phone has sent, failed ones included. */
  readonly requests: FakeRequest[] = [];

  constructor(
    private readonly router: Router,
    private readonly clock: Clock,
  ) {}

  httpAdapter: AxiosAdapter = async config => {
    const request = parseRequest(config);
    this.requests.push(request);
    const response = await waitUnlessAborted(
      this.sendRequest(request, config),
      config,
    );
    return convertResponse(response, config);
  };

  private async sendRequest(
    request: FakeRequest,
    config: RequestConfig,
  ): Promise<FakeResponse> {
    const fault = this.faults.consumeFault(request);
    switch (fault?.type) {
      case undefined:
        return this.router.handleRequest(request);
      case 'status': {
        const {status, headers, code = 'fault', detail = 'Failed.'} = fault;
        return {status, headers, body: {code, detail}};
      }
      case 'captivePortal':
        return CAPTIVE_PORTAL_RESPONSE;
      case 'delay':
        await this.waitForDelay(fault.delayMs, config);
        return this.router.handleRequest(request);
      case 'holdResponse':
        return this.router.handleRequest(request).finally(() => fault.removal);
      case 'dropResponse':
        await this.router.handleRequest(request);
        throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
      case 'offline':
        throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
      case 'timeout':
        throw createTimeoutError(config);
    }
  }

  private async waitForDelay(
    delayMs: number,
    config: RequestConfig,
  ): Promise<void> {
    const timeoutMs = config.timeout || Infinity;
    await new Promise<void>(resolve =>
      this.clock.setTimeout(resolve, Math.min(delayMs, timeoutMs)),
    );
    if (delayMs > timeoutMs) {
      throw createTimeoutError(config);
    }
  }
}

function createTimeoutError(config: RequestConfig): AxiosError {
  const message = `timeout of ${config.timeout}ms exceeded`;
  return new AxiosError(message, AxiosError.ECONNABORTED, config);
}

function waitUnlessAborted(
  response: Promise<FakeResponse>,
  {signal}: RequestConfig,
): Promise<FakeResponse> {
  return new Promise((resolve, reject) => {
    const handleAbort = (): void => reject(new CanceledError());
    signal?.addEventListener?.('abort', handleAbort);
    response
      .finally(() => signal?.removeEventListener?.('abort', handleAbort))
      .then(resolve, reject);
  });
}

function parseRequest(config: RequestConfig): FakeRequest {
  const url = new URL(axios.getUri(config));
  const authorization = String(config.headers.get('Authorization'));
  return {
    method: config.method ?? 'get',
    path: url.pathname,
    query: Object.fromEntries(url.searchParams),
    body:
      typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    token: /^Bearer (.+)$/.exec(authorization)?.[1] ?? null,
  };
}

function serializeBody(body: unknown): string | ArrayBuffer {
  if (ArrayBuffer.isView(body)) {
    return Uint8Array.from(body as Uint8Array).buffer;
  }
  return typeof body === 'string' ? body : (JSON.stringify(body) ?? '');
}

export function convertResponse(
  {status, body, headers}: FakeResponse,
  config: RequestConfig,
): AxiosResponse {
  const response = {
    status,
    statusText: '',
    data: serializeBody(body),
    headers: new AxiosHeaders({'content-type': 'application/json', ...headers}),
    config,
  };
  if (config.validateStatus?.(status) === false) {
    const message = `Request failed with status code ${status}`;
    const code =
      status < 500 ? AxiosError.ERR_BAD_REQUEST : AxiosError.ERR_BAD_RESPONSE;
    throw new AxiosError(message, code, config, undefined, response);
  }
  return response;
}
