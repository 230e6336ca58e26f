import type { PushEvent } from '@route-map/core';
import { z } from 'zod';
import type { Notifier } from '../device/device';
import type { Listen } from '../emitter';
import { newId } from '../ids';
import type { LiveChannel } from '../live/channel';
import type { DevicePreferences } from '../storage/preferences';

/** Where a push vendor would plug in. */
export interface PushGateway {
  /** The token that the server sends pushes to. Null without the user's permission. */
  register(): Promise<string | null>;
  onReceive: Listen<PushEvent>;
  /** Gives the code of a tapped notification. */
  onOpen: Listen<string>;
}

const TOKEN_NAME = 'installation';

/** With no vendor, pushes come over the live channel, and the token is a random id of the installation. */
export function createLocalGateway(
  notifier: Notifier,
  channel: LiveChannel,
  preferences: DevicePreferences,
): PushGateway {
  return {
    async register() {
      if ((await notifier.permission()) !== 'granted') return null;
      const token = preferences.get(TOKEN_NAME, z.string()) ?? newId();
      preferences.set(TOKEN_NAME, token);
      return token;
    },
    onReceive: channel.onPush,
    onOpen: notifier.onTap,
  };
}
