import type { StoreApi } from 'zustand/vanilla';
import type { Timing } from '../../config/timing';
import { createConnectionStore, type ConnectionState } from '../../stores/connectionStore';
import type { Session } from '../account/session';
import { offlineError, reportUnexpected, ServiceError } from '../errors';
import { backOff, createTimer } from '../scheduling';
import type { LiveChannel } from './channel';

export interface Connection {
  store: StoreApi<ConnectionState>;
  /** Opens a new channel now, since an old one may have died in silence. Resolves when this attempt ends. */
  reconnect(): Promise<void>;
  /** Reconnects, unless the channel is open. */
  retry(): Promise<void>;
  noteNetwork(present: boolean): void;
  start(): void;
  stop(): void;
}

/** Signs in and keeps the live channel open. */
export function createConnection(session: Session, channel: LiveChannel, timing: Timing): Connection {
  const store = createConnectionStore();
  const timer = createTimer(() => void attempt());
  let running = false;
  let latest = 0;
  let failures = 0;

  function hangUp(): void {
    latest += 1;
    timer.cancel();
    channel.disconnect();
    store.setState({ live: false });
  }

  async function attempt(): Promise<void> {
    if (!running) return;
    hangUp();
    const mine = latest;
    let signIn: ConnectionState['signIn'] = 'failed';
    try {
      await session.signedIn(async ({ token }) => {
        if (mine !== latest) throw offlineError();
        store.setState({ signIn: (signIn = 'ready') });
        await channel.connect(token);
      });
      if (mine !== latest) return;
      failures = 0;
      store.setState({ online: true, live: true });
    } catch (error) {
      reportUnexpected(error);
      if (mine !== latest) return;
      store.setState({ signIn, online: false });
      timer.runIn(
        Math.max(backOff(failures++, timing), error instanceof ServiceError ? error.retryAfter : 0),
      );
    }
  }

  function reconnect(): Promise<void> {
    failures = 0;
    return attempt();
  }

  channel.onDrop(() => {
    hangUp();
    timer.runIn(backOff(failures++, timing));
  });

  return {
    store,
    reconnect,
    async retry() {
      if (store.getState().signIn === 'failed') store.setState({ signIn: 'signing-in' });
      if (!store.getState().live) await reconnect();
    },
    noteNetwork(present) {
      // Only a hint: a server on this computer answers without any network.
      if (!present) store.setState({ online: false, live: false });
      void reconnect();
    },
    start() {
      running = true;
      void reconnect();
    },
    stop() {
      running = false;
      hangUp();
    },
  };
}
