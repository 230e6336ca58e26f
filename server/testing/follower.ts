import { applyPatch, type Snapshot, type UpdateEvent } from '@route-map/core';
import { Viewer, type User } from './client.ts';

/**
 * A recipient that keeps one map current as docs/protocol.md describes: it joins on each connection, and
 * downloads only when it is behind or the join is refused. Each reconnection takes the next of `urls`.
 */
export class Follower {
  held?: Snapshot;
  removed = false;
  connections = 0;
  downloads = 0;
  joined = false;
  #user: User;
  #code: string;
  #urls: string[];
  #viewer?: Viewer;
  #stopped = false;

  constructor(user: User, code: string, urls = [user.url]) {
    this.#user = user;
    this.#code = code;
    this.#urls = urls;
    this.#connect();
  }

  #connect() {
    if (this.#stopped) return;
    this.#user = this.#user.at(this.#urls[this.connections++ % this.#urls.length]!);
    const viewer = (this.#viewer = new Viewer(this.#user.url, { token: this.#user.token, patches: true }));
    let ended = false;
    const startOver = async (reason?: unknown) => {
      if (ended) return;
      ended = true;
      this.joined = false;
      viewer.socket.close();
      if ((reason as Error)?.message === 'unauthorized') await this.#user.signIn().catch(() => {});
      setTimeout(() => this.#connect(), 100);
    };
    viewer.socket.on('connect_error', startOver).on('disconnect', startOver);
    viewer.socket.on('connect', () => this.#join(viewer).catch(startOver));
    viewer.socket.on('snapshot:updated', (event) => this.#take(event).catch(startOver));
    viewer.socket.on('snapshot:removed', () => (this.removed = true));
  }

  async #join(viewer: Viewer) {
    let reply = await viewer.join(this.#code);
    if ('error' in reply && (await this.#download())) reply = await viewer.join(this.#code);
    if ('error' in reply && reply.error === 'unavailable') throw new Error(reply.error);
    if ('version' in reply && reply.version > (this.held?.version ?? 0)) await this.#download();
    this.joined = 'version' in reply;
  }

  async #download() {
    const { status, body } = await this.#user.download(this.#code);
    if (status === 404) {
      this.removed ||= body.error === 'code_removed';
      return false;
    }
    if (status !== 200) throw new Error(body.error);
    this.downloads += 1;
    await this.#take(body);
    return true;
  }

  async #take(event: UpdateEvent) {
    if (event.version <= (this.held?.version ?? 0)) return;
    if ('payload' in event) return void (this.held = event);
    const { base, patch, ...header } = event;
    if (base === this.held?.version) this.held = { ...header, payload: applyPatch(this.held.payload, patch) };
    else await this.#download();
  }

  stop() {
    this.#stopped = true;
    this.#viewer?.socket.close();
  }
}
