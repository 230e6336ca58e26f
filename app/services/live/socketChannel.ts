import {
  codeMessageSchema,
  pushEventSchema,
  updateEventSchema,
  type ClientEvents,
  type PushEvent,
  type ServerEvents,
  type SocketAuth,
  type UpdateEvent,
} from '@route-map/core';
import { io, type Socket } from 'socket.io-client';
import type { z } from 'zod';
import type { Timing } from '../../config/timing';
import { reportError } from '../crashes';
import { createEmitter } from '../emitter';
import { offlineError, ServiceError } from '../errors';
import type { LiveChannel } from './channel';

export function createSocketChannel(serverUrl: string, timing: Timing): LiveChannel {
  const drops = createEmitter();
  const updates = createEmitter<UpdateEvent>();
  const removals = createEmitter<string>();
  const pushes = createEmitter<PushEvent>();
  let current: { socket: Socket<ServerEvents, ClientEvents>; abandon(): void } | undefined;
  let heardAt = 0;

  const hear = (): void => void (heardAt = Date.now());

  const checked =
    <Event>(schema: z.ZodType<Event>, pass: (event: Event) => void) =>
    (message: unknown): void => {
      hear();
      const event = schema.safeParse(message);
      if (event.success) return pass(event.data);
      // Something has been missed, and a new connection catches up.
      reportError(event.error);
      disconnect();
      drops.emit();
    };

  function disconnect(): void {
    current?.socket.off().disconnect();
    current?.abandon();
    current = undefined;
  }

  const connect = (token: string): Promise<void> =>
    new Promise((resolve, reject) => {
      disconnect();
      const socket: Socket<ServerEvents, ClientEvents> = io(serverUrl, {
        transports: ['websocket'],
        auth: { token, patches: true } satisfies SocketAuth,
        forceNew: true,
        reconnection: false,
        // Socket.IO's own limit ends once the transport is open, before the token has been answered.
        timeout: 2 * timing.handshake,
      });
      const deadline = setTimeout(disconnect, timing.handshake);
      const abandon = (): void => {
        clearTimeout(deadline);
        reject(offlineError());
      };
      current = { socket, abandon };

      socket.on('connect', () => {
        clearTimeout(deadline);
        hear();
        resolve();
      });
      socket.on('connect_error', ({ message }) => {
        if (message === 'unauthorized') reject(new ServiceError('unauthorized', 'Sign-in was refused.'));
        disconnect();
      });
      socket.on('disconnect', () => {
        disconnect();
        drops.emit();
      });
      socket.io.on('ping', hear);
      socket.on('snapshot:updated', checked(updateEventSchema, updates.emit));
      socket.on(
        'snapshot:removed',
        checked(codeMessageSchema, ({ code }) => removals.emit(code)),
      );
      socket.on('push', checked(pushEventSchema, pushes.emit));
    });

  return {
    connect,
    disconnect,
    async join(code) {
      if (!current?.socket.connected) throw offlineError();
      try {
        const reply = await current.socket.timeout(timing.request).emitWithAck('join', { code });
        hear();
        return reply;
      } catch (cause) {
        throw offlineError(cause);
      }
    },
    leave: (code) => void current?.socket.emit('leave', { code }),
    heardAt: () => heardAt,
    onDrop: drops.listen,
    onUpdate: updates.listen,
    onRemoval: removals.listen,
    onPush: pushes.listen,
  };
}
