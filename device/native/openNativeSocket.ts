import type {OpenSocket} from '../Socket';

export const openNativeSocket: OpenSocket = options => {
  const socket = new WebSocket(options.url);
  socket.onopen = () => socket.send(options.firstMessage);
  socket.onmessage = event => options.onMessage(event.data);
  // A failed connection also ends with a close event.
  socket.onclose = () => options.onClose();

  return () => {
    socket.onopen = null;
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  };
};
