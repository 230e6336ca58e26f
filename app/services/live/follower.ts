import type { PushEvent, UpdateEvent } from '@route-map/core';
import type { Timing } from '../../config/timing';
import type { Api } from '../api/api';
import { failedWith, offlineError, reportUnexpected, ServiceError } from '../errors';
import type { ReceivedMaps } from '../maps/receivedMaps';
import { backOff, createTimer, type Timer } from '../scheduling';
import type { LiveChannel } from './channel';
import type { Connection } from './connection';
import { createMissBudget } from './missBudget';

interface FollowerParts {
  api: Api;
  channel: LiveChannel;
  connection: Connection;
  maps: ReceivedMaps;
  timing: Timing;
  /** A download has subscribed to a map that the user removed meanwhile. */
  onUnwanted(code: string): Promise<void>;
}

export interface Follower {
  /** Makes sure that this map is joined and current. */
  check(code: string): void;
  /** A push says that there is a version. If its update does not follow, it is fetched. */
  expect(push: PushEvent): void;
  /** Records that the live maps were current when the server was last heard from. */
  noteHeard(): void;
  /** Resolves when the checks under way have ended. */
  settled(): Promise<void>;
}

interface Track {
  timer: Timer;
  failures: number;
  live: boolean;
  /** The highest version that a push has named. */
  promised: number;
  /** The server has been behind the copy, so its version numbers may now mean other contents: no patches. */
  rewound: boolean;
  /** The newest check. Older ones no longer speak for the map. */
  run?: Promise<void>;
}

/** Keeps every received map current. It joins before it fetches, so that no upload can fall between the two. */
export function createFollower({
  api,
  channel,
  connection,
  maps,
  timing,
  onUnwanted,
}: FollowerParts): Follower {
  const tracks = new Map<string, Track>();
  const withinBudget = createMissBudget(timing);

  async function download(code: string): Promise<void> {
    if (!tracks.has(code)) return;
    try {
      await maps.accept(await api.download(code));
      if (!maps.holds(code)) await onUnwanted(code);
    } catch (error) {
      if (!failedWith(error, 'code_removed')) throw error;
      await maps.markRemoved(code);
    }
  }

  async function bringUpToDate(code: string, track: Track): Promise<void> {
    const heldBefore = maps.versionOf(code);
    let reply = await channel.join(code);
    if ('error' in reply && reply.error === 'not_subscribed') {
      await withinBudget(code, code in maps.store.getState().opened, () => download(code));
      if (!tracks.has(code)) return;
      reply = await channel.join(code);
    }
    if ('error' in reply) throw offlineError();
    if (reply.version < heldBefore) track.rewound = true;
    if (reply.version <= maps.versionOf(code)) return;
    await download(code);
    if (tracks.has(code) && reply.version > maps.versionOf(code)) throw offlineError();
    track.rewound = false;
  }

  function check(code: string): void {
    const track = tracks.get(code);
    if (!track || !connection.store.getState().live) return;
    track.timer.cancel();
    const run = (track.run = bringUpToDate(code, track).then(
      () => {
        if (track.run !== run) return;
        Object.assign(track, { failures: 0, live: true });
        maps.setFreshness(code, { live: true, problem: null, checkedAt: Date.now() });
      },
      (error: unknown) => {
        reportUnexpected(error);
        if (track.run !== run) return;
        track.live = false;
        const unknown = failedWith(error, 'code_not_found', 'own_map');
        maps.setFreshness(code, { live: false, problem: unknown ? 'unknown_code' : 'offline' });
        const asked = error instanceof ServiceError ? error.retryAfter : 0;
        track.timer.runIn(asked + backOff(track.failures++, timing));
      },
    ));
  }

  function noteHeard(): void {
    for (const [code, { live }] of tracks)
      if (live) maps.setFreshness(code, { checkedAt: channel.heardAt() });
  }

  function restart(code: string, track: Track): void {
    track.timer.cancel();
    Object.assign(track, { run: undefined, failures: 0, live: false, promised: 0 });
    maps.setFreshness(code, { live: false, problem: connection.store.getState().online ? null : 'offline' });
    check(code);
  }

  function followHeldMaps(): void {
    const codes = new Set(maps.followedCodes());
    for (const [code, track] of tracks) {
      if (codes.has(code)) continue;
      track.timer.cancel();
      track.run = undefined;
      tracks.delete(code);
      channel.leave(code);
    }
    for (const code of codes) {
      if (tracks.has(code)) continue;
      const timer = createTimer(() => {
        if (!track.live || track.promised > maps.versionOf(code)) check(code);
      });
      const track: Track = { timer, failures: 0, live: false, promised: 0, rewound: false };
      tracks.set(code, track);
      restart(code, track);
    }
  }

  async function takeUpdate(event: UpdateEvent): Promise<void> {
    const track = tracks.get(event.code);
    if (!track) return;
    if ((track.rewound && 'patch' in event) || (await maps.accept(event)) === 'gap') check(event.code);
  }

  maps.store.subscribe(({ summaries, damaged }, before) => {
    if (summaries === before.summaries) return;
    followHeldMaps();
    for (const code of damaged) if (!before.damaged.includes(code)) check(code);
  });
  connection.store.subscribe(({ live, online }, before) => {
    if (live === before.live && online === before.online) return;
    noteHeard();
    for (const [code, track] of tracks) restart(code, track);
  });
  channel.onUpdate((event) => void takeUpdate(event).catch(reportUnexpected));
  channel.onRemoval((code) => void maps.markRemoved(code).catch(reportUnexpected));

  return {
    check,
    expect({ code, version }) {
      const track = tracks.get(code);
      if (!track || version <= maps.versionOf(code)) return;
      track.promised = Math.max(track.promised, version);
      track.timer.runIn(timing.updateAfterPush);
    },
    noteHeard,
    settled: async () => void (await Promise.all([...tracks.values()].map(({ run }) => run))),
  };
}
