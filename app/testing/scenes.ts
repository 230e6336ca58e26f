import type { MapContents } from '@route-map/core';
import { sampleContents } from '@route-map/core/testing';
import type { Phone } from './phone';
import { until } from './until';

export const ownMap = (phone: Phone, id: string) => phone.services.ownMaps.store.getState().opened[id];
export const ownSummaries = (phone: Phone) => phone.services.ownMaps.store.getState().summaries;
export const viewed = (phone: Phone, code: string) => phone.services.received.store.getState().opened[code];
export const receivedSummaries = (phone: Phone) => phone.services.received.store.getState().summaries;

/** Makes a map and leaves it open. */
export async function draw(phone: Phone, contents = sampleContents(), title = 'Harbour walk') {
  const id = await phone.services.ownMaps.create(title, contents);
  await phone.services.ownMaps.open(id);
  return id;
}

export async function share(phone: Phone, contents?: MapContents, title?: string) {
  const id = await draw(phone, contents, title);
  return { id, ...(await phone.services.sharing.upload(id)) };
}

/** Moves one point of an open map a little to the north, and gives the new contents. */
export function movePoint(phone: Phone, id: string, index = 1) {
  const { contents } = ownMap(phone, id);
  const points = contents.points.map((point, at) =>
    at === index ? { ...point, lat: point.lat + 1.234567e-5 } : point,
  );
  phone.services.ownMaps.setContents(id, { ...contents, points });
  return ownMap(phone, id).contents;
}

export function uploadAgain(phone: Phone, id: string) {
  movePoint(phone, id);
  return phone.services.sharing.upload(id);
}

export function untilViewed(phone: Phone, code: string, expected: object) {
  return until(() => expect(viewed(phone, code)).toMatchObject(expected));
}

/** Adds a map by its code, opens it, and waits until it is live. */
export async function watch(phone: Phone, code: string) {
  await phone.services.received.add(code);
  await phone.services.received.open(code);
  await untilViewed(phone, code, { live: true });
}

/** The server carries out the calls that start like this, but its answers never arrive. Gives the way back. */
export function loseReplies(phone: Phone, start: string) {
  phone.network.onReply = (call) => (call.startsWith(start) ? 'lose' : undefined);
  return () => void (phone.network.onReply = () => {});
}

/** Holds back the answer to the next call that starts like this. Resolves, once it is held, with its release. */
export function holdReply(phone: Phone, start: string) {
  return new Promise<() => void>((held) => {
    phone.network.onReply = (call) => {
      if (!call.startsWith(start)) return;
      phone.network.onReply = () => {};
      return new Promise<void>((release) => held(release));
    };
  });
}

export const downloads = (phone: Phone) => phone.network.calls.filter((call) => call.includes('/by-code/'));

export function untilRecipients(maker: Phone, recipients: number) {
  return until(async () =>
    expect(await maker.services.sharing.listUploaded()).toMatchObject([{ recipients }]),
  );
}
