import { createStore, type StoreApi } from 'zustand/vanilla';

/** `unavailable`: a browser without notifications, as over plain HTTP. */
export type NotifyPermission = 'undetermined' | 'granted' | 'denied' | 'unavailable';

export interface NotificationsState {
  /** The switch in Settings. */
  enabled: boolean;
  permission: NotifyPermission;
}

export function createNotificationsStore(): StoreApi<NotificationsState> {
  return createStore<NotificationsState>(() => ({ enabled: true, permission: 'undetermined' }));
}
