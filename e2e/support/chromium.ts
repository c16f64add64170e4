import { existsSync } from 'node:fs';
import path from 'node:path';

function findChromium() {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  return ['chromium', 'chromium-browser', 'google-chrome']
    .flatMap((name) => directories.map((directory) => path.join(directory, name)))
    .find(existsSync);
}

/** `CHROMIUM_PATH`, else the browser on `PATH`, else the one that Playwright installed. */
export const CHROMIUM_LAUNCH_OPTIONS = {
  executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
};
