import { randomUUID } from 'node:crypto';
import type { JoinReply, Payload, PushEvent, UpdateEvent } from '@route-map/core';
import { samplePayload } from '@route-map/core/testing';
import { io, type ManagerOptions, type Socket } from 'socket.io-client';

export const newSecret = () => randomUUID() + randomUUID();

export async function call(url: string, method: string, path: string, body?: unknown, headers = {}) {
  const response = await fetch(url + path, {
    method,
    headers: { ...(body !== undefined && { 'content-type': 'application/json' }), ...headers },
    body: typeof body === 'string' || body === undefined ? body : JSON.stringify(body),
  });
  const text = await response.text();
  const isJson = text && response.headers.get('content-type')?.includes('json');
  return { status: response.status, headers: response.headers, body: isJson ? JSON.parse(text) : text };
}

export type Reply = Awaited<ReturnType<typeof call>>;

/** The status and the error word, as in "404 code_not_found". */
export const outcome = ({ status, body }: Reply) => [status, body.error].filter(Boolean).join(' ');

export function succeeded(reply: Reply) {
  if (reply.status >= 300) throw new Error(`${reply.status} ${JSON.stringify(reply.body)}`);
  return reply.body;
}

/** The same payload with one point moved a little. */
export function movePoint(payload: Payload, index = 0): Payload {
  const point = payload.points[index]!;
  return { ...payload, points: payload.points.with(index, { ...point, lat: point.lat + 0.0000123 }) };
}

/** A socket that records all that it receives. */
export class Viewer {
  updates: UpdateEvent[] = [];
  removals: string[] = [];
  pushes: PushEvent[] = [];
  socket: Socket;

  constructor(url: string, auth: object, options: Partial<ManagerOptions> = {}) {
    this.socket = io(url, {
      transports: ['websocket'],
      forceNew: true,
      reconnection: false,
      auth,
      ...options,
    });
    this.socket.on('snapshot:updated', (event) => this.updates.push(event));
    this.socket.on('snapshot:removed', ({ code }) => this.removals.push(code));
    this.socket.on('push', (event) => this.pushes.push(event));
  }

  connected() {
    return new Promise<this>((resolve, reject) => {
      this.socket.once('connect', () => resolve(this));
      this.socket.once('connect_error', reject);
      this.socket.once('disconnect', (reason) => reject(new Error(reason)));
    });
  }

  join(code: string): Promise<JoinReply> {
    return this.socket.emitWithAck('join', { code });
  }

  /** Resolves once all that the server sent before this call has arrived. */
  async drained() {
    await this.socket.emitWithAck('join', {});
    return this;
  }

  get versions() {
    return this.updates.map((event) => event.version);
  }

  get everything() {
    return [...this.updates, ...this.removals, ...this.pushes];
  }
}

export class User {
  id = '';
  token = '';
  url: string;
  secret: string;
  headers: Record<string, string>;

  constructor(url: string, { secret = newSecret(), headers = {} } = {}) {
    this.url = url;
    this.secret = secret;
    this.headers = headers;
  }

  async signIn() {
    const reply = await call(
      this.url,
      'POST',
      '/auth/anonymous',
      { device_secret: this.secret },
      this.headers,
    );
    ({ user_id: this.id, token: this.token } = succeeded(reply));
    return this;
  }

  /** The same user, calling another process. */
  at(url: string): User {
    return Object.assign(new User(url), this, { url });
  }

  call(method: string, path: string, body?: unknown, headers = {}) {
    return call(this.url, method, path, body, {
      authorization: `Bearer ${this.token}`,
      ...this.headers,
      ...headers,
    });
  }

  upload(id: string, fields = {}, key?: string) {
    const body = { owner_id: this.id, title: 'Harbour walk', payload: samplePayload(), ...fields };
    return this.call('PUT', `/snapshots/${id}`, body, key ? { 'idempotency-key': key } : {});
  }

  /** Uploads a new map. */
  async share(payload = samplePayload()) {
    const id = randomUUID();
    const { code } = succeeded(await this.upload(id, { payload }));
    return { id, code: code as string, payload };
  }

  download(code: string, headers = {}) {
    return this.call('GET', `/snapshots/by-code/${code}`, undefined, headers);
  }

  connect({ patches = false, ...options }: { patches?: boolean } & Partial<ManagerOptions> = {}) {
    return new Viewer(this.url, { token: this.token, patches }, options).connected();
  }

  /** Turns pushes on, downloads the map, connects and joins its room. */
  async follow(code: string, options?: Parameters<User['connect']>[0]) {
    succeeded(await this.call('PATCH', '/me', { push_token: randomUUID() }));
    succeeded(await this.download(code));
    const viewer = await this.connect(options);
    const reply = await viewer.join(code);
    if ('error' in reply) throw new Error(reply.error);
    return viewer;
  }
}

export const signIn = (url: string, options?: ConstructorParameters<typeof User>[1]) =>
  new User(url, options).signIn();
