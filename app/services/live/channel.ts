import type { JoinReply, PushEvent, UpdateEvent } from '@route-map/core';
import type { Listen } from '../emitter';

/** One connection at a time to the server's events. It does not reconnect by itself. */
export interface LiveChannel {
  /** Replaces any earlier connection. Fails with `unauthorized` or `offline`. */
  connect(token: string): Promise<void>;
  disconnect(): void;
  join(code: string): Promise<JoinReply>;
  leave(code: string): void;
  /** When the server was last heard from. */
  heardAt(): number;
  /** The connection has ended, and not through `disconnect`. */
  onDrop: Listen;
  onUpdate: Listen<UpdateEvent>;
  onRemoval: Listen<string>;
  onPush: Listen<PushEvent>;
}
