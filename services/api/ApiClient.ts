import axios, {
  type AxiosError,
  type AxiosInstance,
  type AxiosRequestConfig,
} from 'axios';
import type {Device} from '../../device/Dependencies';
import {EventEmitter} from '../../utils/EventEmitter';
import {SECOND_MS} from '../../utils/time';
import {ApiError} from './ApiError';

const DEFAULT_TIMEOUT_MS = 30 * SECOND_MS;

function convertAxiosError(
  error: AxiosError<{code?: string} | null>,
): ApiError {
  if (!error.response) {
    return new ApiError(axios.isCancel(error) ? 'cancelled' : 'network');
  }
  const {status, data, headers} = error.response;
  const retryAfterS = Number(headers['retry-after']);
  return new ApiError(
    data?.code ?? `http_${status}`,
    status,
    retryAfterS > 0 ? retryAfterS * SECOND_MS : null,
  );
}

/** The app's one axios instance. Requests resolve to the body or reject with `ApiError`. */
export class ApiClient {
  /** Failures of requests that were sent with the current `token`. */
  readonly errors = new EventEmitter<ApiError>();
  token: string | null = null;
  private readonly http: AxiosInstance;

  constructor(device: Pick<Device, 'apiBaseUrl' | 'httpAdapter'>) {
    this.http = axios.create({
      baseURL: device.apiBaseUrl,
      adapter: device.httpAdapter,
      timeout: DEFAULT_TIMEOUT_MS,
    });
  }

  get<Body>(url: string, config?: AxiosRequestConfig): Promise<Body> {
    return this.sendRequest({...config, method: 'get', url});
  }

  post<Body>(
    url: string,
    data?: unknown,
    config?: AxiosRequestConfig,
  ): Promise<Body> {
    return this.sendRequest({...config, method: 'post', url, data});
  }

  private async sendRequest<Body>(config: AxiosRequestConfig): Promise<Body> {
    const {token} = this;
    const headers = {
      ...(token && {Authorization: `Bearer ${token}`}),
      ...config.headers,
    };
    const response = await this.http
      .request<Body>({...config, headers})
      .catch(axiosError => {
        const error = convertAxiosError(axiosError);
        if (token && token === this.token) {
          this.errors.emit(error);
        }
        throw error;
      });
    // A captive portal answers 200 with HTML, which axios leaves as a string.
    const expectsJson = !config.responseType && response.status !== 204;
    if (expectsJson && (typeof response.data !== 'object' || !response.data)) {
      throw new ApiError('invalid_response');
    }
    return response.data;
  }
}
