import { once } from 'node:events';
import { createServer, request, type IncomingMessage, type ServerResponse } from 'node:http';
import { connect, type AddressInfo, type Socket } from 'node:net';
import { buffer } from 'node:stream/consumers';

/** Decides what becomes of the server's answer to one call, named like `PUT /snapshots/…`. */
type ReplyFault = (call: string) => 'lose' | void | Promise<'lose' | void>;

/** One phone's way to the server: a proxy on loopback that real requests and sockets pass through. */
export class Network {
  url = '';
  /** `cut` refuses everything. An object answers in the server's place, as a Wi-Fi sign-in page or a proxy does. */
  state: 'up' | 'cut' | { status: number; type: string; body: string } = 'up';
  /** The calls that reached the server. */
  calls: string[] = [];
  /** Bytes that the server has sent over live connections. */
  liveBytes = 0;
  onReply: ReplyFault = () => {};

  private server: URL;
  private sockets = new Set<Socket>();
  private tunnels = new Set<[Socket, Socket]>();
  private proxy = createServer((incoming, outgoing) => {
    this.forward(incoming, outgoing).catch(() => incoming.socket.destroy());
  });

  constructor(serverUrl: string) {
    this.server = new URL(serverUrl);
  }

  async open() {
    this.proxy.on('connection', (socket) => this.track(socket));
    this.proxy.on('upgrade', (incoming, socket) => this.tunnel(incoming, socket as Socket));
    await once(this.proxy.listen(0, '127.0.0.1'), 'listening');
    this.url = `http://127.0.0.1:${(this.proxy.address() as AddressInfo).port}`;
    return this;
  }

  async close() {
    this.state = 'cut';
    this.dropConnections();
    await once(this.proxy.close(), 'close');
  }

  /** Sends all further traffic to another server, as if that had taken the first one's place. */
  switchTo(serverUrl: string) {
    this.server = new URL(serverUrl);
    this.dropConnections();
  }

  dropConnections() {
    for (const socket of this.sockets) socket.destroy();
  }

  /** Live connections stay open but carry nothing more, as when a phone's radio sleeps. */
  silenceConnections() {
    for (const pair of this.tunnels) for (const socket of pair) socket.unpipe();
  }

  private track(socket: Socket) {
    this.sockets.add(socket);
    socket.on('close', () => this.sockets.delete(socket));
    socket.on('error', () => socket.destroy());
  }

  private async forward(incoming: IncomingMessage, outgoing: ServerResponse) {
    const { state } = this;
    if (state === 'cut') return void incoming.socket.destroy();
    if (state !== 'up')
      return void outgoing.writeHead(state.status, { 'content-type': state.type }).end(state.body);

    const call = `${incoming.method} ${incoming.url}`;
    const headers = { ...incoming.headers, host: this.server.host };
    const upstream = request(new URL(incoming.url!, this.server), {
      method: incoming.method,
      headers,
      agent: false,
    });
    upstream.end(await buffer(incoming));
    const [reply] = (await once(upstream, 'response')) as [IncomingMessage];
    const body = await buffer(reply);
    this.calls.push(call);
    if ((await this.onReply(call)) === 'lose') incoming.socket.destroy();
    else outgoing.writeHead(reply.statusCode!, { ...reply.headers, connection: 'close' }).end(body);
  }

  private tunnel(incoming: IncomingMessage, socket: Socket) {
    if (this.state !== 'up') return void socket.destroy();
    const upstream = connect(Number(this.server.port), this.server.hostname);
    const pair: [Socket, Socket] = [socket, upstream];
    this.track(upstream);
    this.tunnels.add(pair);
    const lines = Object.entries(incoming.headers).map(([name, value]) => `${name}: ${value}\r\n`);
    upstream.write(`GET ${incoming.url} HTTP/1.1\r\n${lines.join('')}\r\n`);
    socket.setNoDelay().pipe(upstream.setNoDelay()).pipe(socket);
    upstream.on('data', (chunk) => (this.liveBytes += chunk.length));
    for (const end of pair) {
      end.on('close', () => {
        this.tunnels.delete(pair);
        pair.forEach((each) => each.destroy());
      });
    }
  }
}
