import type { PushEvent } from '@route-map/core';
import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';
import { createNotificationsStore, type NotificationsState } from '../../stores/notificationsStore';
import type { Session } from '../account/session';
import type { Api } from '../api/api';
import type { Device } from '../device/device';
import type { Listen } from '../emitter';
import { reportUnexpected } from '../errors';
import type { Connection } from '../live/connection';
import type { ReceivedMaps } from '../maps/receivedMaps';
import { createTurns } from '../scheduling';
import type { DevicePreferences } from '../storage/preferences';
import type { PushGateway } from './gateway';

export interface MapNotifications {
  store: StoreApi<NotificationsState>;
  /** Holds at once, offline too. Turning it on asks for permission where that is still open. */
  setEnabled(enabled: boolean): Promise<void>;
  /** Gives the code of a tapped notification. One that launched the app is given to the first handler, at once. */
  onOpen: Listen<string>;
}

interface RunningNotifications extends MapNotifications {
  /** Reads the switch and the permission again, and tells the system and the server. */
  refresh(): Promise<void>;
  /** Asks for permission, the first time only. */
  offer(): void;
  /** Resolves when all news so far has been shown. */
  settled(): Promise<void>;
}

interface NotificationParts {
  api: Api;
  session: Session;
  connection: Connection;
  device: Device;
  gateway: PushGateway;
  maps: ReceivedMaps;
  preferences: DevicePreferences;
}

export function createNotifications(parts: NotificationParts): RunningNotifications {
  const { api, session, connection, gateway, maps, preferences } = parts;
  const { lifecycle, notifier } = parts.device;
  const store = createNotificationsStore();
  const inTurn = createTurns();
  let toldServer: string | undefined;
  let wakesWanted: boolean | undefined;

  async function tellServer(): Promise<void> {
    if (!connection.store.getState().live) return;
    const wanted = { notify: store.getState().enabled, push_token: await gateway.register() };
    const news = JSON.stringify([await session.signedIn(async ({ userId }) => userId), wanted]);
    if (news === toldServer) return;
    await api.setPushPreferences(wanted);
    toldServer = news;
  }

  async function tellSystem(): Promise<void> {
    const wanted = maps.followedCodes().length > 0;
    if (wanted === wakesWanted) return;
    await lifecycle.setWakesWanted(wanted);
    wakesWanted = wanted;
  }

  async function refresh(): Promise<void> {
    store.setState({ enabled: preferences.get('notify', z.boolean()) ?? true });
    store.setState({ permission: await notifier.permission() });
    // A failure is made good on the next connection. Until then the switch holds on the device.
    inTurn('server', tellServer).catch(reportUnexpected);
  }

  async function ask(): Promise<void> {
    if ((await notifier.permission()) === 'undetermined') await notifier.ask();
    await refresh();
  }

  /** A push, an update and a catch-up may each bring the same upload. Only the first is shown. */
  function announce({ code, version, title }: PushEvent): void {
    const name = `announced/${code}`;
    if (version <= (preferences.get(name, z.number()) ?? 0)) return;
    preferences.set(name, version);
    if (!store.getState().enabled) return;
    inTurn('show', async () => {
      if ((await notifier.permission()) !== 'granted') return;
      await notifier.show({ code, version, title, body: 'This map has been updated.' });
    }).catch(reportUnexpected);
  }

  maps.onNewVersion(announce);
  gateway.onReceive((push) => {
    const held = maps.collection.summaryOf(push.code);
    if (held && !held.removed && push.version > held.version) announce(push);
  });
  maps.store.subscribe(({ summaries }, before) => {
    if (summaries !== before.summaries) inTurn('system', tellSystem).catch(reportUnexpected);
  });
  connection.store.subscribe(({ live }, before) => {
    if (live && !before.live) inTurn('server', tellServer).catch(reportUnexpected);
  });

  return {
    store,
    refresh,
    onOpen: gateway.onOpen,
    settled: () => inTurn('show', async () => {}),

    async setEnabled(enabled) {
      preferences.set('notify', enabled);
      store.setState({ enabled });
      await (enabled ? ask() : refresh());
    },

    offer() {
      if (!store.getState().enabled || preferences.get('askedToNotify', z.boolean())) return;
      preferences.set('askedToNotify', true);
      ask().catch(reportUnexpected);
    },
  };
}
