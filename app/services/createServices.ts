import type { StoreApi } from 'zustand/vanilla';
import { configuredServerUrl } from '../config/server';
import { TIMING, type Timing } from '../config/timing';
import type { ConnectionState } from '../stores/connectionStore';
import { createSession } from './account/session';
import { createUserData, type UserData } from './account/userData';
import { createApi, type Api } from './api/api';
import { createHttp } from './api/http';
import { createDevice } from './device/createDevice';
import type { Device } from './device/device';
import type { Unsubscribe } from './emitter';
import { offlineError, reportUnexpected, ServiceError } from './errors';
import type { LiveChannel } from './live/channel';
import { createConnection } from './live/connection';
import { createFollower } from './live/follower';
import { createSocketChannel } from './live/socketChannel';
import { createOutbox } from './maps/outbox';
import { createOwnMaps, type OwnMaps } from './maps/ownMaps';
import { createReceivedMaps } from './maps/receivedMaps';
import { createReceiving, type Receiving } from './maps/receiving';
import { createSharing, type Sharing } from './maps/sharing';
import { createUploads } from './maps/uploads';
import { createLocalGateway } from './push/gateway';
import { createNotifications, type MapNotifications } from './push/notifications';
import { createPreferences, type DevicePreferences } from './storage/preferences';

export interface Services {
  /** Reads what the device holds, and never waits for the network: sign-in and sync go on behind it. */
  start(): Promise<void>;
  /** Saves what is unsaved, and ends every connection and timer. */
  stop(): Promise<void>;
  ownMaps: OwnMaps;
  sharing: Sharing;
  received: Receiving;
  connection: { store: StoreApi<ConnectionState>; retry(): Promise<void> };
  session: UserData;
  notifications: MapNotifications;
  api: Pick<Api, 'geocode'>;
  preferences: DevicePreferences;
}

export interface ServiceOverrides {
  serverUrl?: string;
  device?: Device;
  channel?: LiveChannel;
  timing?: Timing;
}

/** One device's services. They share no state with any others in the process. */
export function createServices({
  serverUrl = configuredServerUrl(),
  device = createDevice(),
  timing = TIMING,
  channel = createSocketChannel(serverUrl, timing),
}: ServiceOverrides = {}): Services {
  const preferences = createPreferences(device.small, timing);
  const ownMaps = createOwnMaps(device, preferences, timing);
  const maps = createReceivedMaps(device, preferences, timing);
  const collections = [ownMaps.collection, maps.collection];

  const http = createHttp(serverUrl, timing.request);
  const session = createSession(device.keychain, http);
  const api = createApi(http, session);
  const uploads = createUploads(api, session);
  const connection = createConnection(session, channel, timing);

  const outbox = createOutbox(device.small, connection, timing, {
    withdraw: async (remoteId) => void (await uploads.withdraw(remoteId)),
    async unsubscribe(code) {
      if (!maps.holds(code)) await api.unsubscribe(code);
      // The user may have added the map again, before the call or during it.
      follower.check(code);
    },
  });
  const onUnwanted = (code: string): Promise<void> => outbox.add('unsubscribe', code).then(outbox.send);
  const follower = createFollower({ api, channel, connection, maps, timing, onUnwanted });
  const gateway = createLocalGateway(device.notifier, channel, preferences);
  gateway.onReceive(follower.expect);
  const notifications = createNotifications({ api, session, connection, device, gateway, maps, preferences });
  const sharing = createSharing({ api, session, maps: ownMaps, uploads, outbox });
  const onAdded = notifications.offer;
  const received = createReceiving({ api, session, connection, follower, maps, outbox, uploads, onAdded });

  let subscriptions: Unsubscribe[] = [];

  async function saveAll(): Promise<void> {
    follower.noteHeard();
    await Promise.all([...collections.map((collection) => collection.close()), preferences.flush()]);
  }

  async function catchUp(): Promise<void> {
    await Promise.all([
      connection.reconnect(),
      preferences.load(),
      ...collections.map(({ refresh }) => refresh()),
    ]);
    await Promise.all([follower.settled(), notifications.refresh()]);
  }

  async function checkWhileAway(): Promise<void> {
    await catchUp();
    await Promise.all([notifications.settled(), outbox.send(), saveAll()]);
    if (!connection.store.getState().live) throw offlineError();
  }

  async function eraseDevice(): Promise<void> {
    await Promise.all(collections.map(({ clear }) => clear()));
    await session.startAfresh();
    await preferences.flush();
    await device.small.clear();
    preferences.forgetAll();
    await notifications.refresh();
  }

  return {
    ownMaps,
    sharing,
    received,
    connection,
    notifications,
    api,
    preferences,
    session: createUserData({ api, session, connection, sharing, eraseDevice }),

    async start() {
      try {
        await Promise.all([preferences.load(), ...collections.map(({ load }) => load())]);
      } catch (cause) {
        throw new ServiceError('storage', 'This device’s storage could not be opened.', { cause });
      }
      const { lifecycle, ownShelf, receivedShelf } = device;
      subscriptions.forEach((unsubscribe) => unsubscribe());
      subscriptions = [
        lifecycle.onLeave(() => void saveAll()),
        lifecycle.onReturn(() => void catchUp().catch(reportUnexpected)),
        lifecycle.onNetwork(connection.noteNetwork),
        lifecycle.onWake(checkWhileAway),
        ownShelf.onChangeElsewhere(() => void ownMaps.collection.refresh().catch(reportUnexpected)),
        receivedShelf.onChangeElsewhere(() => void maps.collection.refresh().catch(reportUnexpected)),
      ];
      notifications.refresh().catch(reportUnexpected);
      connection.start();
    },

    async stop() {
      subscriptions.splice(0).forEach((unsubscribe) => unsubscribe());
      connection.stop();
      await saveAll();
    },
  };
}
