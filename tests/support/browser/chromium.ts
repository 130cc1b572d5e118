import type { LaunchOptions } from '@playwright/test';
import which from 'which';

export function getLaunchOptions(): LaunchOptions {
  return {
    executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
    // Chromium may resolve no host but this one.
    args: ['--disable-quic', '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1'],
  };
}
