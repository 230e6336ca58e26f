import { createEmitter, type Listen } from '../services/emitter';
import type { LiveChannel } from '../services/live/channel';

/**
 * Drops, delays and repeats a real channel's events, and counts how often. A websocket loses a message only by
 * dying, so a dropped one is followed a little later by the end of the connection, with other events in between.
 */
export function unreliable(
  real: LiveChannel,
  random: () => number,
  counts: { dropped: number; late: number; repeated: number },
): LiveChannel {
  const drops = createEmitter();
  real.onDrop(drops.emit);
  const timers = new Set<ReturnType<typeof setTimeout>>();
  const later = (action: () => void) => timers.add(setTimeout(action, random() * 150));

  function disturb<Event>(listen: Listen<Event>): Listen<Event> {
    const events = createEmitter<Event>();
    listen((event) => {
      const fate = random();
      if (fate < 0.1) {
        counts.dropped += 1;
        later(drops.emit);
      } else if (fate < 0.3) {
        counts.late += 1;
        later(() => events.emit(event));
      } else {
        events.emit(event);
        if (fate > 0.5) return;
        counts.repeated += 1;
        later(() => events.emit(event));
      }
    });
    return events.listen;
  }

  return {
    ...real,
    disconnect() {
      timers.forEach(clearTimeout);
      timers.clear();
      real.disconnect();
    },
    onDrop: drops.listen,
    onUpdate: disturb(real.onUpdate),
    onRemoval: disturb(real.onRemoval),
    onPush: disturb(real.onPush),
  };
}
