import { spawnSync } from 'node:child_process';
import { createServer } from 'node:net';

import which from 'which';

export const TOOL_ENVIRONMENT: NodeJS.ProcessEnv = {
  ...process.env,
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  METADATA_SERVER_DETECTION: 'none',
};

const INSTALL_HINTS = {
  java: 'Java is missing. Install a JDK, version 17 or later.',
  firebase: 'The Firebase CLI is missing. Run: npm install --global firebase-tools@14',
  chromium: 'Chromium is missing. Install it, or set CHROMIUM_PATH to a Chrome executable.',
};

export function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

export function requirePrograms(names: (keyof typeof INSTALL_HINTS)[]): void {
  for (const name of names) {
    const command = name === 'chromium' ? (process.env.CHROMIUM_PATH ?? name) : name;
    if (!which.sync(command, { nothrow: true })) exitWithMessage(INSTALL_HINTS[name]);
  }
}

function isPortFree(port: number): Promise<boolean> {
  return new Promise((resolve) => {
    const server = createServer();
    server.once('error', () => resolve(false));
    server.listen(port, '127.0.0.1', () => server.close(() => resolve(true)));
  });
}

export async function requireFreePorts(ports: number[]): Promise<void> {
  for (const port of ports) {
    if (await isPortFree(port)) continue;
    exitWithMessage(`Port ${port} is in use. Stop the program that uses it, and run this again.`);
  }
}

/** Runs a command to completion, and exits with its status if it fails. */
export function runCommand(command: string, args: string[], cwd?: string): void {
  const { status } = spawnSync(command, args, { cwd, env: TOOL_ENVIRONMENT, stdio: 'inherit' });
  if (status !== 0) process.exit(status ?? 1);
}
