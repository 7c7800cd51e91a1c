import { existsSync } from 'node:fs';
import path from 'node:path';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser'];
const SERVER_AND_DATABASE_NAME = /^([^/]+\/\/[^/?]*)[^?]*/;

export const API_PORT = process.env.E2E_API_PORT || '8200';
export const PREVIEW_PORT = process.env.E2E_PREVIEW_PORT || '8202';
export const API_URL = `http://localhost:${API_PORT}`;
export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;

/** A separate database on the development database's server, because each run resets it. */
export const DATABASE_URL = (
  process.env.DATABASE_URL || 'postgresql://'
).replace(SERVER_AND_DATABASE_NAME, `$1/going_twice_e2e_${API_PORT}`);

export function findChromium(): string {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  const candidatePaths = CHROMIUM_PATH
    ? [CHROMIUM_PATH]
    : PATH.split(path.delimiter).flatMap(directory =>
        CHROMIUM_COMMANDS.map(command => path.join(directory, command)),
      );
  const chromiumPath = candidatePaths.find(existsSync);
  if (!chromiumPath) {
    const location = CHROMIUM_PATH ? `at ${CHROMIUM_PATH}` : 'on PATH';
    console.error(
      `Chromium is not ${location}. Install it, or set CHROMIUM_PATH to its executable.`,
    );
    process.exit(1);
  }
  return chromiumPath;
}
