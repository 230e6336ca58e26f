import type { PushEvent, UpdateEvent } from '@route-map/core';
import { createEmitter } from '../services/emitter';
import type { LiveChannel } from '../services/live/channel';

/** An in-process stand-in for the live channel: the test plays the server, and sends events in any order. */
export function createEmitterChannel() {
  const updates = createEmitter<UpdateEvent>();
  const removals = createEmitter<string>();
  const pushes = createEmitter<PushEvent>();
  const versions = new Map<string, number>();
  const rooms = new Set<string>();

  const channel: LiveChannel = {
    connect: async () => {},
    disconnect: () => rooms.clear(),
    async join(code) {
      rooms.add(code);
      return { version: versions.get(code) ?? 1 };
    },
    leave: (code) => void rooms.delete(code),
    heardAt: Date.now,
    onDrop: createEmitter().listen,
    onUpdate: updates.listen,
    onRemoval: removals.listen,
    onPush: pushes.listen,
  };

  return {
    channel,
    sendUpdate(event: UpdateEvent) {
      versions.set(event.code, Math.max(event.version, versions.get(event.code) ?? 0));
      if (rooms.has(event.code)) updates.emit(event);
    },
    sendRemoval: (code: string) => rooms.has(code) && removals.emit(code),
    sendPush: pushes.emit,
  };
}
