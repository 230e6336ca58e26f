import type { FastifyInstance } from 'fastify';
import { Server } from 'socket.io';
import type { Database } from '../db/database.ts';
import type { Settings } from '../settings.ts';
import { subscribedVersion } from '../snapshots/subscriptions.ts';
import { joinCluster } from './cluster.ts';
import { acceptConnections, type LiveParts } from './connections.ts';
import type { Announce, News } from './news.ts';
import { Rooms, userRoom, type LiveServer } from './rooms.ts';

async function deliver({ io, rooms, db }: LiveParts, news: News): Promise<void> {
  switch (news.kind) {
    case 'uploaded':
      return rooms.sendVersion(news.snapshot, news.patchEvent);
    case 'push':
      // To Socket.IO, no rooms would mean everyone.
      if (news.userIds.length > 0) io.local.to(news.userIds.map(userRoom)).emit('push', news.event);
      return;
    case 'removed':
      return news.codes.forEach((code) => rooms.sendRemoval(code));
    case 'unsubscribed': {
      const sockets = rooms.socketsOfUser(news.userId);
      // The user may have added the map again while the news travelled.
      if (sockets.length === 0 || (await subscribedVersion(db, news.userId, news.code))) return;
      return sockets.forEach((socket) => rooms.leave(socket, news.code));
    }
    case 'erased':
      return rooms.socketsOfUser(news.userId).forEach((socket) => socket.disconnect(true));
  }
}

/** Serves Socket.IO on the app's port until the app closes. */
export function startLive(app: FastifyInstance, db: Database, settings: Settings): Announce {
  const { log } = app;
  const cluster = settings.DATABASE_URL ? joinCluster(settings.DATABASE_URL, log) : undefined;
  let closing = false;
  const io: LiveServer = new Server(app.server, {
    adapter: cluster?.adapter,
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: settings.MAX_SOCKET_MESSAGE_KB * 1024,
    allowRequest: (_request, decide) => decide(null, !closing),
  });
  const parts = { io, rooms: new Rooms(io), db, settings, log };
  acceptConnections(parts);
  cluster?.watch(parts);

  // In order, so that no upload overtakes the unsubscribing that came before it.
  let delivered = Promise.resolve();
  const deliverInTurn: Announce = (news) =>
    (delivered = delivered
      .then(() => deliver(parts, news))
      .catch((err: unknown) => log.error({ err, kind: news.kind }, 'News was not delivered')));
  io.on('news', (json) => void deliverInTurn(JSON.parse(json) as News));

  app.addHook('preClose', async () => {
    closing = true;
    io.engine.close();
  });
  // Only after the last request, whose news the other processes still need.
  app.addHook('onClose', async () => {
    await io.sockets.adapter.close();
    await cluster?.close();
  });

  return (news) => {
    if (cluster) io.serverSideEmit('news', JSON.stringify(news));
    return deliverInTurn(news);
  };
}
