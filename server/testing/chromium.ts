import { existsSync } from 'node:fs';

/** The system's Chromium where there is one. Undefined leaves Playwright to use its own. */
export const CHROMIUM = process.env.CHROMIUM ?? ['/usr/bin/chromium'].find((file) => existsSync(file));
