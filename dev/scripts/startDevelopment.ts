/* `npm run dev`: the emulators, the demo program and Expo. Options: --no-seed, --lan. */
import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { parseArgs } from 'node:util';

import { closeExpiredCheckIns } from '@functions/checkIn/closeExpiredCheckIns';

import { getEmulatorDatabase } from '../adminClient';
import { EMULATOR_PORTS } from '../emulators';
import { DEMO_LOGINS, DEMO_PASSWORD } from '../logins';
import { seedDemoOnce } from '../seed/seedDemoOnce';
import { startEmulators } from './emulatorProcess';
import { requireFreePorts, requirePrograms, runCommand, TOOL_ENVIRONMENT } from './environment';

const EXPO_PORT = 8081;
/** The emulator never fires scheduled functions. */
const SCHEDULE_INTERVAL_MS = 60_000;

function printInstructions(isSeeded: boolean): void {
  console.log(`\nWardmark: http://localhost:${EXPO_PORT}`);
  console.log('The handle on the right edge opens the developer panel. Ctrl-C stops everything.\n');
  if (!isSeeded) return;
  for (const { description, email } of DEMO_LOGINS)
    console.log(`  ${email.padEnd(24)}${description}`);
  console.log(`  Password: ${DEMO_PASSWORD}\n`);
}

function startExpo(isLan: boolean): ChildProcess {
  const args = ['start', 'dev', `--port=${EXPO_PORT}`, isLan ? '--lan' : '--localhost'];
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    env: {
      ...TOOL_ENVIRONMENT,
      // Metro cannot serve a lazy chunk from outside its project root, which is dev/.
      EXPO_NO_METRO_LAZY: '1',
      // A phone needs the QR code of the interactive mode.
      EXPO_UNSTABLE_HEADLESS: isLan ? '0' : '1',
    },
    stdio: 'inherit',
  });
}

async function main(): Promise<void> {
  const { values } = parseArgs({
    options: {
      'no-seed': { type: 'boolean', default: false },
      lan: { type: 'boolean', default: false },
    },
  });
  const isSeeded = !values['no-seed'];
  requirePrograms(['java', 'firebase']);
  await requireFreePorts([...Object.values(EMULATOR_PORTS), EXPO_PORT]);
  runCommand('npm', ['run', '--silent', 'build:functions']);

  const emulators = startEmulators({ dataName: isSeeded ? 'demo' : 'unseeded', isLan: values.lan });
  process.on('SIGINT', emulators.stop).on('SIGTERM', emulators.stop).on('SIGHUP', emulators.stop);
  process.on('exit', emulators.stop);
  await emulators.ready;

  const database = getEmulatorDatabase();
  if (isSeeded) await seedDemoOnce(database);
  setInterval(
    () => closeExpiredCheckIns(database, Date.now()).catch(console.error),
    SCHEDULE_INTERVAL_MS,
  );

  const expo = startExpo(values.lan);
  process.on('exit', () => expo.kill());
  printInstructions(isSeeded);
  // Expo reads Ctrl-C from the terminal itself, so its exit also means stop.
  await once(expo, 'exit');
  emulators.stop();
}

void main();
