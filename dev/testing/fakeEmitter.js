import { EventEmitter } from 'node:events';

/** Stands in for socket.io-client, and lets a test play the server's side of the socket. */
export function createFakeEmitter() {
  let socket = null;

  function closeSocket(reason) {
    if (!socket.connected) return;
    socket.connected = false;
    socket.emit('disconnect', reason);
  }

  const emitter = {
    // The message of `connect_error` while connections are refused.
    refusal: null,
    isConnected: () => Boolean(socket?.connected),
    /** Delivers an event. It is lost while the socket is closed, as a real one would be. */
    emit: (eventName, payload) => socket?.connected && socket.emit(eventName, payload),
    disconnect: () => closeSocket('io server disconnect'),

    createSocket() {
      socket = Object.assign(new EventEmitter(), {
        connected: false,
        connect() {
          socket.connected = !emitter.refusal;
          if (socket.connected) socket.emit('connect');
          else socket.emit('connect_error', new Error(emitter.refusal));
        },
        disconnect: () => closeSocket('io client disconnect'),
      });
      return socket;
    },
  };
  return emitter;
}
