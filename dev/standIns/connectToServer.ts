import axios from 'axios';
import {WebSocket} from 'ws';
import {openNativeSocket} from '../../device/native/openNativeSocket';
import type {ServerConnection} from './ServerConnection';

class NodeWebSocket extends WebSocket {
  constructor(url: string) {
    super(url);
    // An unhandled error event would end the process. A close event follows it.
    this.on('error', () => {});
  }
}

/** Connects a phone in Node.js to the real server at `apiBaseUrl`. */
export function connectToServer(apiBaseUrl: string): ServerConnection {
  // Node.js 20 lacks the global that the phone's socket adapter uses.
  Object.assign(globalThis, {WebSocket: NodeWebSocket});
  return {
    apiBaseUrl,
    httpAdapter: axios.getAdapter('http'),
    openSocket: openNativeSocket,
  };
}
