import type { NotifyPermission } from '../../stores/notificationsStore';
import { createEmitter } from '../emitter';
import type { Notifier } from './device';

async function permission(): Promise<NotifyPermission> {
  if (!window.isSecureContext || !('Notification' in window)) return 'unavailable';
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

export function createBrowserNotifier(): Notifier {
  const taps = createEmitter<string>();
  return {
    permission,

    async ask() {
      await Notification.requestPermission();
      return permission();
    },

    async show({ code, version, title, body }) {
      // Two tabs that hear of one upload give it the same tag, and so share one notification.
      const options = { body, tag: `${code}/${version}`, data: { code } };
      try {
        const notification = new Notification(title, options);
        notification.onclick = () => {
          window.focus();
          notification.close();
          taps.emit(code);
        };
      } catch (error) {
        // Phones' browsers show notifications only through the service worker, which then gets the tap.
        const worker = await navigator.serviceWorker.getRegistration();
        if (!worker) throw error;
        await worker.showNotification(title, options);
      }
    },

    onTap: taps.listen,
  };
}
