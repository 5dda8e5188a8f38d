import { io, type Socket } from 'socket.io-client';

export const nextEvent = <T>(socket: Socket, event: string) =>
  new Promise<T>((heard) => socket.once(event, heard));

/** Resolves once connected, and rejects with the server's refusal. */
export function openSocket(url: string, token: unknown) {
  const options = { transports: ['websocket'], forceNew: true, reconnection: false };
  const socket = io(url, { ...options, auth: { token } });
  return new Promise<Socket>((connected, refused) => {
    socket.once('connect', () => connected(socket)).once('connect_error', refused);
  });
}
