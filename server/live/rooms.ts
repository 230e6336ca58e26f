import type { ClientEvents, PatchEvent, ServerEvents, Snapshot } from '@route-map/core';
import type { Server, Socket } from 'socket.io';

interface ProcessEvents {
  /** News as JSON text: the adapter's own encoding would turn a patch's absent parts into null. */
  news: (json: string) => void;
}

interface Viewer {
  userId: string;
  patches: boolean;
}

export type LiveServer = Server<ClientEvents, ServerEvents, ProcessEvents, Viewer>;
export type LiveSocket = Socket<ClientEvents, ServerEvents, ProcessEvents, Viewer>;

/** What is known of the versions that a room's members have been told of. */
interface Progress {
  lowestAtJoin: number;
  lastSent: number;
}

export const userRoom = (userId: string): string => `user:${userId}`;
/** Clients that take patches have a room of their own, so that each form of an event is encoded once. */
const roomOf = (code: string, patches: boolean): string =>
  patches ? `code:${code}:patches` : `code:${code}`;
const bothRooms = (code: string): string[] => [roomOf(code, true), roomOf(code, false)];

/** The viewers of each map on this process. */
export class Rooms {
  readonly #io: LiveServer;
  readonly #progress = new Map<string, Progress>();

  constructor(io: LiveServer) {
    this.#io = io;
    io.sockets.adapter.on('delete-room', (room: string) => {
      const [kind, code = ''] = room.split(':');
      if (kind === 'code' && !bothRooms(code).some((name) => this.#isOccupied(name)))
        this.#progress.delete(code);
    });
  }

  #isOccupied(room: string): boolean {
    return this.#io.sockets.adapter.rooms.has(room);
  }

  #socketsIn(rooms: string[]): LiveSocket[] {
    const { adapter, sockets } = this.#io.sockets;
    return rooms
      .flatMap((room) => [...(adapter.rooms.get(room) ?? [])])
      .flatMap((id) => sockets.get(id) ?? []);
  }

  socketsOfUser(userId: string): LiveSocket[] {
    return this.#socketsIn([userRoom(userId)]);
  }

  viewersOf(code: string): LiveSocket[] {
    return this.#socketsIn(bothRooms(code));
  }

  /** For each watched code, a version that all its viewers have heard of. */
  knownVersions(): Map<string, number> {
    return new Map([...this.#progress].map(([code, at]) => [code, Math.max(at.lowestAtJoin, at.lastSent)]));
  }

  enter(socket: LiveSocket, code: string, version: number): void {
    if (!socket.connected) return;
    void socket.join(roomOf(code, socket.data.patches));
    const { lowestAtJoin = version, lastSent = 0 } = this.#progress.get(code) ?? {};
    this.#progress.set(code, { lowestAtJoin: Math.min(lowestAtJoin, version), lastSent });
  }

  leave(socket: LiveSocket, code: string): void {
    void socket.leave(roomOf(code, socket.data.patches));
  }

  sendVersion(snapshot: Snapshot, patchEvent?: PatchEvent): void {
    const progress = this.#progress.get(snapshot.code);
    if (progress) progress.lastSent = Math.max(progress.lastSent, snapshot.version);
    for (const patches of [true, false]) {
      const room = roomOf(snapshot.code, patches);
      const event = (patches && patchEvent) || snapshot;
      if (this.#isOccupied(room)) this.#io.local.to(room).emit('snapshot:updated', event);
    }
  }

  sendRemoval(code: string): void {
    this.#io.local.to(bothRooms(code)).emit('snapshot:removed', { code });
    this.#io.local.in(bothRooms(code)).socketsLeave(bothRooms(code));
  }
}
