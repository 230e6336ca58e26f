import type { Database } from './db/database.ts';
import type { Announce } from './live/news.ts';
import type { PushSender } from './push/sender.ts';
import type { Settings } from './settings.ts';

/** What the routes are given to work with. */
export interface Services {
  settings: Settings;
  db: Database;
  announce: Announce;
  pushSender: PushSender;
}
