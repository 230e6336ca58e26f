import { codeMessageSchema, type JoinReply } from '@route-map/core';
import { userOfToken } from '../accounts/queries.ts';
import type { Database } from '../db/database.ts';
import type { Log } from '../log.ts';
import type { Settings } from '../settings.ts';
import { subscribedVersion } from '../snapshots/subscriptions.ts';
import { userRoom, type LiveServer, type LiveSocket, type Rooms } from './rooms.ts';

export interface LiveParts {
  io: LiveServer;
  rooms: Rooms;
  db: Database;
  settings: Settings;
  log: Log;
}

/** Ends the connection as a network fault would, so that the client comes back by itself. */
function hangUp(socket: LiveSocket): void {
  socket.conn.close(true);
}

/** A flush hands the queue to the network, and the next one waits until that has all been taken. */
function dropWhenBacklogged(connection: LiveSocket['conn'], limitBytes: number): void {
  let queued = 0;
  connection.on('flush', () => (queued = 0));
  connection.on('packetCreate', ({ data }: { data?: string }) => {
    if (queued > limitBytes) connection.close(true);
    queued += data?.length ?? 0;
  });
}

async function join({ db, rooms }: LiveParts, socket: LiveSocket, code: string): Promise<JoinReply> {
  // Checked before entering, so that a stranger is never in the room, even for a moment.
  const before = await subscribedVersion(db, socket.data.userId, code);
  if (before !== undefined) {
    rooms.enter(socket, code, before);
    // Read again from inside: an upload is now either in this answer or sent to the room.
    const version = await subscribedVersion(db, socket.data.userId, code);
    if (version !== undefined) return { version };
  }
  rooms.leave(socket, code);
  return { error: 'not_subscribed' };
}

function serve(parts: LiveParts, socket: LiveSocket): void {
  const { rooms, settings, log } = parts;
  void socket.join(userRoom(socket.data.userId));

  // One message at a time: a leave never overtakes its join, and one client cannot flood the database.
  let turn = Promise.resolve();
  let waiting = 0;
  function inTurn(handle: () => Promise<void> | void): void {
    if (++waiting > 100 + 2 * settings.MAX_USER_SUBSCRIPTIONS) return hangUp(socket);
    turn = turn.then(() => (socket.connected ? handle() : undefined)).finally(() => (waiting -= 1));
  }

  socket.on('join', (...args: unknown[]) =>
    inTurn(async () => {
      const code = codeMessageSchema.safeParse(args[0]).data?.code;
      const reply: JoinReply = code
        ? await join(parts, socket, code).catch((err: unknown) => {
            log.error({ err }, 'A join failed');
            return { error: 'unavailable' };
          })
        : { error: 'invalid' };
      const acknowledge = args.at(-1);
      if (typeof acknowledge === 'function') acknowledge(reply);
    }),
  );

  socket.on('leave', (message: unknown) =>
    inTurn(() => {
      const code = codeMessageSchema.safeParse(message).data?.code;
      if (code) rooms.leave(socket, code);
    }),
  );

  // Socket.IO raises this for a packet that it cannot read, and has closed the connection already.
  socket.on('error', () => log.info('A client sent an unreadable socket message'));
}

export function acceptConnections(parts: LiveParts): void {
  const { io, db, settings, log } = parts;
  io.engine.on('connection', (connection) =>
    dropWhenBacklogged(connection, settings.MAX_SOCKET_BACKLOG_KB * 1024),
  );

  io.use(async (socket, next) => {
    const { token, patches }: { token?: unknown; patches?: unknown } = socket.handshake.auth;
    let userId: string | undefined;
    try {
      if (typeof token === 'string') userId = await userOfToken(db, token);
    } catch (err) {
      log.error({ err }, 'A socket handshake failed');
      // Not a refusal, which a client takes as final and as its token's fault.
      return hangUp(socket);
    }
    if (!userId) return next(new Error('unauthorized'));
    socket.data = { userId, patches: patches === true };
    next();
  });
  io.on('connection', (socket) => serve(parts, socket));
}
