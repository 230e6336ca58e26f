import { groupCode, makePatch, toPayload } from '@route-map/core';
import { FULL_MAP, sampleContents, samplePayload } from '@route-map/core/testing';
import { BackgroundTaskResult } from 'expo-background-task';
import { createEmitterChannel } from '../../testing/emitterChannel';
import { launchPhone, type Phone, type PhoneOptions } from '../../testing/phone';
import {
  downloads,
  holdReply,
  ownMap,
  receivedSummaries,
  share,
  untilRecipients,
  untilViewed,
  uploadAgain,
  viewed,
  watch,
} from '../../testing/scenes';
import { serverForThisFile } from '../../testing/server';
import { until } from '../../testing/until';

const server = serverForThisFile();

async function following(options?: PhoneOptions, contents = sampleContents()) {
  const [maker, phone] = await Promise.all([launchPhone(server.url), launchPhone(server.url, options)]);
  const { id, code } = await share(maker, contents, 'Fish & Chips <2>');
  await watch(phone, code);
  await until(() => expect(phone.services.notifications.store.getState().permission).toBe('granted'));
  return { maker, phone, id, code };
}

/** The test sends the events itself. */
async function followingStandIn(timing?: PhoneOptions['timing']) {
  const live = createEmitterChannel();
  const scene = await following({ channel: () => live.channel, timing });
  const { code, title, updated_at } = viewed(scene.phone, scene.code);
  const version = (version: number) => ({
    code,
    title,
    updated_at,
    version,
    payload: samplePayload({ seed: version }),
  });
  return { ...scene, live, version };
}

/** Counts them once the app has finished all that it had begun. */
async function notificationsOf(phone: Phone) {
  await phone.wake();
  return phone.system.shown.length;
}

describe('getting a map', () => {
  test('takes a code as it is typed, and a held one just resolves, offline too', async () => {
    const [maker, phone] = await Promise.all([launchPhone(server.url), launchPhone(server.url)]);
    const { code } = await share(maker);
    const { received } = phone.services;
    await expect(received.add('22222222')).rejects.toMatchObject({ message: 'Code not found' });
    await expect(received.add('2222222O')).rejects.toMatchObject({ reason: 'invalid' });
    phone.setAirplaneMode(true);
    await expect(received.add(code)).rejects.toMatchObject({ message: 'Offline – try again' });
    phone.setAirplaneMode(false);

    expect(await received.add(groupCode(code).toLowerCase())).toBe(code);

    expect(receivedSummaries(phone)).toMatchObject([{ code, pointCount: 3, unseen: false }]);
    phone.setAirplaneMode(true);
    expect(await received.add(code)).toBe(code);
  });

  test('misses no upload between its download and its join', async () => {
    const [maker, phone] = await Promise.all([launchPhone(server.url), launchPhone(server.url)]);
    const { id, code } = await share(maker);
    const held = holdReply(phone, 'GET /snapshots');
    const watching = watch(phone, code);
    const release = await held;
    await uploadAgain(maker, id);
    release();
    await watching;
    expect(viewed(phone, code).version).toBe(2);
  });

  test('remove ends the subscription, also when it was done offline before a restart', async () => {
    const { maker, phone, code } = await following();
    phone.setAirplaneMode(true);
    await phone.services.received.remove(code);
    phone.kill();
    expect(receivedSummaries(await phone.launch())).toEqual([]);
    await untilRecipients(maker, 1);
    phone.setAirplaneMode(false);
    await untilRecipients(maker, 0);
  });

  test('a map that is added again while its removal is on the way stays live', async () => {
    const { maker, phone, id, code } = await following();
    const held = holdReply(phone, 'DELETE');
    await phone.services.received.remove(code);
    const release = await held;
    await watch(phone, code);
    release();
    await uploadAgain(maker, id);
    await untilViewed(phone, code, { version: 2, live: true });
  });

  test('a map that is removed during a catch-up does not come back', async () => {
    const { maker, phone, id, code } = await following();
    phone.setAirplaneMode(true);
    await uploadAgain(maker, id);
    const held = holdReply(phone, 'GET /snapshots');
    phone.setAirplaneMode(false);
    const release = await held;
    await phone.services.received.remove(code);
    await untilRecipients(maker, 0);
    release();
    await until(() =>
      expect(phone.network.calls.filter((call) => call.startsWith('DELETE'))).toHaveLength(2),
    );
    expect(receivedSummaries(phone)).toEqual([]);
  });
});

describe('staying current', () => {
  test('a moved point of a full map comes as a small patch that leaves the other items as they are', async () => {
    const { maker, phone, id, code } = await following({}, sampleContents(FULL_MAP));
    const before = viewed(phone, code).payload;
    const bytesBefore = phone.network.liveBytes;

    await uploadAgain(maker, id);

    await untilViewed(phone, code, { version: 2 });
    const { payload } = viewed(phone, code);
    expect(payload).toEqual(toPayload(ownMap(maker, id).contents));
    expect(payload.points.filter((point, index) => point !== before.points[index])).toHaveLength(1);
    expect(payload.annotations).toBe(before.annotations);
    expect(phone.network.liveBytes - bytesBefore).toBeLessThanOrEqual(500);
    expect(downloads(phone)).toHaveLength(1);
  });

  test('a map that is not open is followed too, with no download, and marked until it is seen', async () => {
    const { maker, phone, id, code } = await following({}, sampleContents({ points: 30 }));
    const { connection, received } = (await phone.restart()).services;
    await phone.wake();
    expect(connection.store.getState().live).toBe(true);

    await maker.services.ownMaps.rename(id, 'Gate C');
    await uploadAgain(maker, id);

    await until(() => expect(receivedSummaries(phone)).toMatchObject([{ title: 'Gate C', unseen: true }]));
    expect(downloads(phone)).toHaveLength(1);
    await received.open(code);
    received.markSeen(code);
    expect(receivedSummaries(await phone.restart())).toMatchObject([{ version: 2, unseen: false }]);
  });

  test('field case: version 2 arrives after version 3', async () => {
    const { phone, code, live, version } = await followingStandIn();
    const third = version(3);
    live.sendUpdate(third);
    live.sendUpdate(version(2));
    live.sendUpdate(version(3));
    expect(viewed(phone, code).payload).toBe(third.payload);
    live.sendRemoval(code);
    await untilViewed(phone, code, { version: 3, removed: true });
  });

  test('a patch to a version that the device does not hold leads to a download', async () => {
    const { maker, phone, id, code, live, version } = await followingStandIn();
    await uploadAgain(maker, id);
    await uploadAgain(maker, id);
    const { payload, ...header } = version(3);
    live.sendUpdate({ ...header, base: 2, patch: makePatch(payload, payload) });
    await untilViewed(phone, code, { version: 3, payload: ownMap(maker, id).contents });
  });

  test('field case: the socket dies silently while the phone is locked', async () => {
    const { maker, phone, id, code } = await following();
    phone.setAppState('background');
    phone.network.silenceConnections();
    await uploadAgain(maker, id);
    expect(viewed(phone, code).version).toBe(1);

    phone.setAppState('active');

    // Left alone, the dead socket would be noticed only after 45 seconds, which is longer than this waits.
    await untilViewed(phone, code, { version: 2, live: true });
  });

  test('field case: the maker deletes the map while the viewer is offline', async () => {
    const { maker, phone, id, code } = await following();
    const { payload } = viewed(phone, code);
    phone.setAirplaneMode(true);
    expect(viewed(phone, code)).toMatchObject({ live: false, problem: 'offline' });
    await maker.services.sharing.stopSharing(id);

    phone.setAirplaneMode(false);

    await untilViewed(phone, code, { removed: true, problem: null });
    expect(await (await phone.restart()).services.received.open(code)).toMatchObject({
      removed: true,
      payload,
    });
  });

  const page = { type: 'text/html', body: '<html><body>Sign in to the Wi-Fi</body></html>' };
  const unavailable = { type: 'application/json', body: '{"error":"unavailable","message":"No database"}' };
  test.each([
    ['field case: a Wi-Fi sign-in page answers with HTML, as 200', { status: 200, ...page }],
    ['field case: a Wi-Fi sign-in page answers with HTML, as 404', { status: 404, ...page }],
    ['a 503 is being offline', { status: 503, ...unavailable }],
  ])('%s', async (_, answer) => {
    const { maker, phone, id, code } = await following();
    const own = await share(phone);
    await uploadAgain(maker, id);
    await untilViewed(phone, code, { version: 2 });
    const { received, sharing, session } = phone.services;
    phone.network.state = answer;
    phone.network.dropConnections();

    await untilViewed(phone, code, { live: false, problem: 'offline', removed: false });
    const calls = [received.add('22222222'), sharing.upload(own.id), sharing.stopSharing(own.id)];
    await Promise.all(calls.map((call) => expect(call).rejects.toMatchObject({ reason: 'offline' })));
    await expect(session.deleteEverything()).rejects.toMatchObject({ reason: 'offline' });

    await uploadAgain(maker, id);
    phone.network.state = 'up';
    await untilViewed(phone, code, { version: 3, live: true, problem: null, removed: false });
  });

  test('field case: a cold start offline shows the saved copy, and when it was last current', async () => {
    const { phone, code } = await following({}, sampleContents({ annotations: 2, notes: 2 }));
    const { payload, checkedAt: first } = viewed(phone, code);
    await until(() => expect(Date.now()).toBeGreaterThan(first));
    await phone.wake();
    await phone.quit();
    const closedAt = Date.now();
    phone.setAirplaneMode(true);

    await (await phone.launch()).services.received.open(code);

    await untilViewed(phone, code, { payload, live: false, problem: 'offline' });
    expect(viewed(phone, code).checkedAt).toBeGreaterThan(first);
    expect(viewed(phone, code).checkedAt).toBeLessThanOrEqual(closedAt);
  });
});

describe('notifications', () => {
  test('permission is asked for once, after the first map, and updates arrive without it', async () => {
    const [maker, phone] = await Promise.all([launchPhone(server.url), launchPhone(server.url)]);
    phone.system.answer = 'denied';
    const [first, second] = [await share(maker), await share(maker)];
    expect(phone.system.timesAsked).toBe(0);
    await watch(phone, first.code);
    await watch(phone, second.code);

    await uploadAgain(maker, first.id);

    await untilViewed(phone, first.code, { version: 2 });
    expect(await notificationsOf(phone)).toBe(0);
    expect(phone.system.timesAsked).toBe(1);
    expect(phone.services.notifications.store.getState()).toEqual({ enabled: true, permission: 'denied' });
  });

  test('each upload gives one, none for its maker, and none with the switch off', async () => {
    const pushes: number[] = [];
    const channel: PhoneOptions['channel'] = (real) => (
      real.onPush(({ version }) => pushes.push(version)),
      real
    );
    const { maker, phone, id, code } = await following({ channel });
    maker.system.permission = 'granted';
    phone.setAppState('background');
    const uploadedUntil = (check: (version: number) => void) =>
      until(async () => {
        const { version } = await uploadAgain(maker, id);
        await untilViewed(phone, code, { version });
        await phone.wake();
        check(version);
        return version;
      });

    // The server learns of the permission a moment after the user gives it.
    const last = await uploadedUntil((version) => expect(pushes).toContain(version));
    expect(phone.system.shown).toHaveLength(last - 1);
    expect(phone.system.shown[0].content).toMatchObject({ title: 'Fish & Chips <2>' });
    expect(maker.system.shown).toEqual([]);

    await phone.services.notifications.setEnabled(false);
    await uploadedUntil((version) => expect(pushes).not.toContain(version));
    expect(phone.system.shown).toHaveLength(last - 1);
  });

  test('a push, its update and their repeats give one between them', async () => {
    const { phone, live, version } = await followingStandIn();
    const [second, third] = [version(2), version(3)];
    for (const send of [live.sendPush, live.sendUpdate, live.sendPush]) send(second);
    for (const send of [live.sendUpdate, live.sendPush, live.sendUpdate]) send(third);
    expect(await notificationsOf(phone)).toBe(2);
  });

  test('a push whose update never comes leads to a download', async () => {
    const { maker, phone, id, code, live, version } = await followingStandIn({ updateAfterPush: 10 });
    await uploadAgain(maker, id);
    live.channel.join = async () => ({ version: 2 });
    live.sendPush(version(2));
    await untilViewed(phone, code, { version: 2, payload: ownMap(maker, id).contents });
    expect(await notificationsOf(phone)).toBe(1);
  });

  test('with the app closed, the background task notifies once for a map that changed', async () => {
    const { maker, phone, id } = await following();
    await watch(phone, (await share(maker)).code);
    await phone.quit();
    await uploadAgain(maker, id);
    await uploadAgain(maker, id);

    phone.setAirplaneMode(true);
    expect(await phone.wake()).toBe(BackgroundTaskResult.Failed);
    phone.setAirplaneMode(false);
    expect(await phone.wake()).toBe(BackgroundTaskResult.Success);

    expect(phone.system.shown).toHaveLength(1);
    expect(await notificationsOf(phone)).toBe(1);
    phone.setAirplaneMode(true);
    expect(receivedSummaries(await phone.launch())[0]).toMatchObject({ version: 3, unseen: true });
  });

  test('the background task is registered only while there is a map to follow', async () => {
    const { phone, code } = await following();
    await until(() => expect(phone.system.backgroundTasks.size).toBe(1));
    await phone.services.received.remove(code);
    await until(() => expect(phone.system.backgroundTasks.size).toBe(0));
  });

  test('field case: a notification is tapped with the app closed', async () => {
    const { maker, phone, id, code } = await following();
    await uploadAgain(maker, id);
    await until(() => expect(phone.system.shown).toHaveLength(1));
    await phone.quit();
    const opened = jest.fn();

    phone.tapNotification();
    (await phone.launch()).services.notifications.onOpen(opened);
    expect(opened.mock.calls).toEqual([[code]]);

    (await phone.restart()).services.notifications.onOpen(opened);
    expect(opened).toHaveBeenCalledTimes(1);
    phone.tapNotification();
    expect(opened).toHaveBeenCalledTimes(2);
  });
});
