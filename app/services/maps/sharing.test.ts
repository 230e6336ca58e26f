import { toPayload } from '@route-map/core';
import { sampleContents } from '@route-map/core/testing';
import { createPhone, launchPhone, type Phone } from '../../testing/phone';
import {
  draw,
  holdReply,
  loseReplies,
  movePoint,
  ownMap,
  ownSummaries,
  receivedSummaries,
  share,
  untilViewed,
  uploadAgain,
  viewed,
  watch,
} from '../../testing/scenes';
import { serverForThisFile } from '../../testing/server';
import { until } from '../../testing/until';

const server = serverForThisFile();
const newPhone = () => launchPhone(server.url);
const OFFLINE = { reason: 'offline', message: 'Offline – try again' };

async function sharedWithOne() {
  const [maker, recipient] = await Promise.all([newPhone(), newPhone()]);
  const map = await share(maker);
  await watch(recipient, map.code);
  return { maker, recipient, ...map };
}

/** Enters the maker's key on `phone`, and opens the first map that was missing there. */
async function recover(maker: Phone, phone: Phone) {
  const listed = await phone.services.session.enterRecoveryKey(await maker.services.session.recoveryKey());
  const id = await phone.services.sharing.restore(listed.find(({ localId }) => !localId)!.id);
  await phone.services.ownMaps.open(id);
  return id;
}

describe('uploading', () => {
  test('gives a code and version 1, counts recipients, and delivers the contents exactly', async () => {
    const { maker, recipient, id, code, version, shareUrl } = await sharedWithOne();
    expect([version, shareUrl]).toEqual([1, `${server.url}/m/${code}`]);
    expect(viewed(recipient, code).payload).toEqual(toPayload(ownMap(maker, id).contents));
    expect(ownSummaries(maker)).toMatchObject([{ code, hasChanges: false }]);
    expect(await maker.services.sharing.listUploaded()).toMatchObject([{ code, localId: id, recipients: 1 }]);
    expect(ownMap(maker, id).shared!.recipients).toBe(1);
  });

  test('refuses one point without asking the server', async () => {
    const phone = await newPhone();
    const id = await draw(phone, sampleContents({ points: 1 }));
    await expect(phone.services.sharing.upload(id)).rejects.toMatchObject({
      message: 'A map needs at least 2 points',
    });
    expect(phone.network.calls.join()).not.toContain('PUT');
  });

  test('fails in airplane mode and keeps the edit, which the next upload carries as the next version', async () => {
    const { maker, recipient, id, code } = await sharedWithOne();
    maker.setAirplaneMode(true);
    await expect(uploadAgain(maker, id)).rejects.toMatchObject(OFFLINE);
    expect(ownMap(maker, id).hasChanges).toBe(true);

    maker.setAirplaneMode(false);
    await uploadAgain(maker, id);
    await untilViewed(recipient, code, { version: 2, payload: ownMap(maker, id).contents });
  });

  test('field case: a point is moved while an upload is under way', async () => {
    const phone = await newPhone();
    const id = await draw(phone);
    const held = holdReply(phone, 'PUT');
    const upload = phone.services.sharing.upload(id);
    const release = await held;
    const contents = movePoint(phone, id);
    release();
    await upload;
    expect(ownMap(phone, id)).toMatchObject({ contents, hasChanges: true, shared: { version: 1 } });
  });

  test('undoing back to what was uploaded is no change, and a new title is one', async () => {
    const phone = await newPhone();
    const { id } = await share(phone);
    const { contents } = ownMap(phone, id);
    movePoint(phone, id);
    expect(ownMap(phone, id).hasChanges).toBe(true);
    phone.services.ownMaps.setContents(id, contents);
    expect(ownMap(phone, id).hasChanges).toBe(false);
    await phone.services.ownMaps.rename(id, 'Gate C');
    expect(ownMap(phone, id).hasChanges).toBe(true);
  });

  test('concurrent uploads get consecutive versions of one code', async () => {
    const phone = await newPhone();
    const id = await draw(phone);
    const outcomes = await Promise.all([1, 2, 3].map(() => uploadAgain(phone, id)));
    expect(outcomes.map(({ version }) => version)).toEqual([1, 2, 3]);
    expect(await phone.services.sharing.listUploaded()).toHaveLength(1);
  });

  test('a lost reply is retried after a crash, with no second code or version', async () => {
    const phone = await newPhone();
    const id = await draw(phone);
    const mend = loseReplies(phone, 'PUT');
    await expect(phone.services.sharing.upload(id)).rejects.toMatchObject(OFFLINE);
    mend();
    phone.kill();

    const { code, version } = await (await phone.launch()).services.sharing.upload(id);

    expect(version).toBe(1);
    expect(await phone.services.sharing.listUploaded()).toMatchObject([{ code, version: 1 }]);
  });

  test('edits after lost replies are not taken for another device’s work', async () => {
    const { maker, recipient, id, code } = await sharedWithOne();
    const mend = loseReplies(maker, 'PUT');
    await expect(uploadAgain(maker, id)).rejects.toMatchObject(OFFLINE);
    mend();
    maker.network.onReply = () => void (maker.network.state = 'cut');
    await expect(uploadAgain(maker, id)).rejects.toMatchObject(OFFLINE);
    mend();
    maker.network.state = 'up';

    expect(await uploadAgain(maker, id)).toMatchObject({ code, version: 3 });
    await untilViewed(recipient, code, { version: 3, payload: ownMap(maker, id).contents });
  });
});

describe('withdrawing', () => {
  test('stop sharing ends the code and keeps the map, whose next upload gets a new code', async () => {
    const { maker, recipient, id, code } = await sharedWithOne();
    maker.setAirplaneMode(true);
    await expect(maker.services.sharing.stopSharing(id)).rejects.toMatchObject(OFFLINE);
    expect(ownMap(maker, id).shared).toMatchObject({ code });
    maker.setAirplaneMode(false);

    await maker.services.sharing.stopSharing(id);

    await untilViewed(recipient, code, { removed: true, live: false });
    expect(ownMap(maker, id).shared).toBeNull();
    const again = await maker.services.sharing.upload(id);
    expect(again).toMatchObject({ version: 1, previousCode: null });
    expect(again.code).not.toBe(code);
    await expect((await newPhone()).services.received.add(code)).rejects.toMatchObject({
      reason: 'code_removed',
    });
  });

  test('a deletion made offline is carried out after a restart', async () => {
    const { maker, recipient, id, code } = await sharedWithOne();
    maker.setAirplaneMode(true);
    await maker.services.sharing.deleteMap(id);
    maker.kill();
    expect(ownSummaries(await maker.launch())).toEqual([]);
    expect(viewed(recipient, code).removed).toBe(false);

    maker.setAirplaneMode(false);

    await untilViewed(recipient, code, { removed: true });
    await until(() => expect([...maker.system.small.keys()].join()).not.toContain('outbox'));
  });

  test('deleting a map also withdraws a first upload whose reply was lost', async () => {
    const phone = await newPhone();
    const id = await draw(phone);
    loseReplies(phone, 'PUT');
    await expect(phone.services.sharing.upload(id)).rejects.toMatchObject(OFFLINE);
    const [{ code }] = await phone.services.sharing.listUploaded();

    await phone.services.sharing.deleteMap(id);

    expect(await phone.services.sharing.listUploaded()).toEqual([]);
    await until(() => expect(phone.network.calls).toContain(`DELETE /snapshots/${code}`));
  });

  test('delete all my data does nothing offline, and online leaves nothing on either side', async () => {
    const { maker, recipient, code } = await sharedWithOne();
    await watch(maker, (await share(recipient)).code);
    const key = await maker.services.session.recoveryKey();
    maker.setAirplaneMode(true);
    await expect(maker.services.session.deleteEverything()).rejects.toMatchObject(OFFLINE);
    expect([ownSummaries(maker).length, receivedSummaries(maker).length]).toEqual([1, 1]);
    maker.setAirplaneMode(false);

    await maker.services.session.deleteEverything();

    await untilViewed(recipient, code, { removed: true });
    expect(await recipient.services.sharing.listUploaded()).toMatchObject([{ recipients: 0 }]);
    expect([ownSummaries(maker), receivedSummaries(maker)]).toEqual([[], []]);
    expect(await maker.services.session.recoveryKey()).not.toBe(key);
    await maker.restart();
    expect(maker.system.disk.files.size).toBe(0);
    expect([...maker.system.small.values()].join()).not.toMatch(/Harbour|checked|camera/);
    expect(await share(maker)).toMatchObject({ version: 1 });
  });
});

describe('keeping hold of a code', () => {
  test('a first launch offline edits under a failed sign-in, until a retry succeeds', async () => {
    const phone = await createPhone(server.url, {
      timing: { firstRetry: 3_600_000, longestRetry: 3_600_000 },
    });
    phone.network.state = 'cut';
    const { connection } = (await phone.launch()).services;
    const id = await draw(phone);
    await until(() =>
      expect(connection.store.getState()).toEqual({ signIn: 'failed', online: false, live: false }),
    );

    phone.network.state = 'up';
    await connection.retry();

    expect(connection.store.getState()).toEqual({ signIn: 'ready', online: true, live: true });
    expect(await phone.services.sharing.upload(id)).toMatchObject({ version: 1 });
  });

  test('field case: the keychain throws on one read', async () => {
    const phone = await newPhone();
    const { id, code } = await share(phone);
    await phone.quit();
    const keychain = new Map(phone.system.keychain);
    phone.network.calls = [];
    phone.system.failingKeychainReads = 1;

    const { connection, sharing } = (await phone.launch()).services;

    await until(() => expect(connection.store.getState().live).toBe(true));
    expect(await sharing.upload(id)).toMatchObject({ code, version: 2 });
    expect(phone.system).toMatchObject({ failingKeychainReads: 0, keychain });
    expect(phone.network.calls).not.toContain('POST /auth/anonymous');
  });

  test('field case: reinstalled, the keychain survived and the maps did not', async () => {
    const before = await newPhone();
    const { id, code } = await share(before);
    const phone = await createPhone(server.url);
    phone.system.keychain = before.system.keychain;
    const { received, sharing, ownMaps } = (await phone.launch()).services;

    await expect(received.add(code)).rejects.toMatchObject({
      reason: 'own_map',
      message: 'This is your own map',
    });
    const [missing] = await sharing.listUploaded();
    expect(missing).toMatchObject({ code, localId: null });
    const [restored, again] = await Promise.all([sharing.restore(missing.id), sharing.restore(missing.id)]);

    expect(again).toBe(restored);
    expect(await ownMaps.open(restored)).toMatchObject({
      contents: ownMap(before, id).contents,
      hasChanges: false,
    });
    expect(await uploadAgain(phone, restored)).toMatchObject({ code, version: 2 });
  });

  test('field case: a restored phone, where the maps survived and the keychain did not', async () => {
    const phone = await newPhone();
    const [first, second] = [await share(phone), await share(phone)];
    const key = await phone.services.session.recoveryKey();
    await phone.quit();
    phone.system.keychain.clear();
    const { sharing, session } = (await phone.launch()).services;

    const refusal = { reason: 'not_owner', message: expect.stringContaining('no longer has the key') };
    await expect(sharing.upload(first.id)).rejects.toMatchObject(refusal);
    await expect(sharing.stopSharing(first.id)).rejects.toMatchObject(refusal);
    await expect(sharing.upload(second.id)).rejects.toMatchObject(refusal);

    const { code } = await sharing.shareUnderNewCode(first.id);
    expect(code).not.toBe(first.code);
    await session.enterRecoveryKey(key);
    expect(await sharing.upload(second.id)).toMatchObject({ code: second.code, version: 2 });
    expect(await sharing.upload(first.id)).toMatchObject({ code, version: 2 });
  });

  test('a recovery key brings another device’s codes, and strands neither uploads nor subscriptions', async () => {
    const { maker: stranger, recipient: phone, id: followedId, code: followed } = await sharedWithOne();
    const laptop = await newPhone();
    const [drawn, earlier] = [await share(laptop), await share(phone)];

    const id = await recover(laptop, phone);

    expect(await uploadAgain(phone, id)).toMatchObject({ code: drawn.code, version: 2 });
    expect(await uploadAgain(phone, earlier.id)).toMatchObject({ code: earlier.code, version: 2 });
    await expect(phone.services.received.add(drawn.code)).rejects.toMatchObject({ reason: 'own_map' });
    await uploadAgain(stranger, followedId);
    await untilViewed(phone, followed, { version: 2 });

    const third = await newPhone();
    const listed = await third.services.session.enterRecoveryKey(await phone.services.session.recoveryKey());
    expect(listed.map(({ code }) => code).sort()).toEqual([drawn.code, earlier.code].sort());
  });

  test('a mistyped key is refused before the server hears of it', async () => {
    const [laptop, phone] = await Promise.all([newPhone(), newPhone()]);
    const key = await laptop.services.session.recoveryKey();
    await share(phone);
    phone.network.calls = [];
    const mistyped = (key[0] === 'A' ? 'B' : 'A') + key.slice(1);
    await expect(phone.services.session.enterRecoveryKey(mistyped)).rejects.toMatchObject({
      reason: 'invalid',
    });
    expect(phone.network.calls).not.toContain('POST /auth/anonymous');
  });

  test('a device that is behind overwrites nothing until the maker chooses', async () => {
    const { maker: laptop, recipient, id, code } = await sharedWithOne();
    const phone = await newPhone();
    const onPhone = await recover(laptop, phone);
    expect(await phone.services.session.recoveryKey()).toBe(await laptop.services.session.recoveryKey());
    await uploadAgain(phone, onPhone);

    movePoint(laptop, id, 0);
    await expect(laptop.services.sharing.upload(id)).rejects.toMatchObject({ reason: 'stale_version' });
    await untilViewed(recipient, code, { version: 2, payload: ownMap(phone, onPhone).contents });
    await laptop.services.sharing.keepMine(id);
    await untilViewed(recipient, code, { version: 3, payload: ownMap(laptop, id).contents });

    await expect(uploadAgain(phone, onPhone)).rejects.toMatchObject({ reason: 'stale_version' });
    await phone.services.sharing.takeTheirs(onPhone);
    expect(ownMap(phone, onPhone)).toMatchObject({
      contents: ownMap(laptop, id).contents,
      hasChanges: false,
    });
    expect(await uploadAgain(phone, onPhone)).toMatchObject({ version: 4 });
  });

  test('a code that another device withdrew is not published again', async () => {
    const [laptop, phone] = await Promise.all([newPhone(), newPhone()]);
    const { id } = await share(laptop);
    await phone.services.sharing.stopSharing(await recover(laptop, phone));
    await expect(uploadAgain(laptop, id)).rejects.toMatchObject({ reason: 'map_deleted' });
    expect(ownMap(laptop, id).shared).toBeNull();
    expect(await laptop.services.sharing.listUploaded()).toEqual([]);
  });
});
