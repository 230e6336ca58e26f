import { createStore, type StoreApi } from 'zustand/vanilla';

export interface ConnectionState {
  /** A device that has signed in before is ready without the network. */
  signIn: 'signing-in' | 'ready' | 'failed';
  /** False from a failed attempt to reach the server until one succeeds. */
  online: boolean;
  /** The live channel is open. */
  live: boolean;
}

export function createConnectionStore(): StoreApi<ConnectionState> {
  return createStore<ConnectionState>(() => ({ signIn: 'signing-in', online: true, live: false }));
}
