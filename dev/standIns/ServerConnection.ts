import {AxiosError, type AxiosAdapter} from 'axios';
import type {Network} from '../../device/Network';
import type {OpenSocket, SocketOptions} from '../../device/Socket';
import type {Unsubscribe} from '../../utils/EventEmitter';

/** The transport to the fake server or to a real one. */
export interface ServerConnection {
  apiBaseUrl: string;
  httpAdapter: AxiosAdapter;
  openSocket: OpenSocket;
}

/** Makes requests fail and sockets close while `network` is offline. */
export function routeThroughNetwork(
  connection: ServerConnection,
  network: Network,
): ServerConnection {
  return {
    apiBaseUrl: connection.apiBaseUrl,
    httpAdapter: async config => {
      const response = network.isOnline()
        ? await connection.httpAdapter(config)
        : null;
      if (!response || !network.isOnline()) {
        throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
      }
      return response;
    },
    openSocket: options => openSocketWhileOnline(connection, network, options),
  };
}

function openSocketWhileOnline(
  connection: ServerConnection,
  network: Network,
  options: SocketOptions,
): Unsubscribe {
  let isOpen = true;
  const closeSocket = network.isOnline()
    ? connection.openSocket({...options, onClose: reportClose})
    : undefined;
  const unsubscribe = network.subscribe(reportClose);

  function close(): void {
    isOpen = false;
    unsubscribe();
    closeSocket?.();
  }

  function reportClose(): void {
    if (isOpen) {
      close();
      options.onClose();
    }
  }

  if (!closeSocket) {
    Promise.resolve().then(reportClose);
  }
  return close;
}
