import { spawn } from 'node:child_process';
import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { createInterface } from 'node:readline';

import firebaseJson from '../../firebase.json';
import { EMULATOR_PORTS, EMULATOR_PROJECT_ID } from '../emulators';
import { TOOL_ENVIRONMENT } from './environment';

const DATA_DIRECTORY = 'dev/.data';
/** The Firebase CLI resolves paths from its config file's directory, so this is in the root. */
const LAN_CONFIG_PATH = 'firebase.lan.json';

interface EmulatorProcess {
  ready: Promise<void>;
  /** Saves the data, and then exits this process. */
  stop: () => void;
}

function writeLanConfig(): string {
  const hosts = Object.entries(EMULATOR_PORTS).map(([name, port]) => [
    name,
    { host: '0.0.0.0', port },
  ]);
  const emulators = { ...firebaseJson.emulators, ...Object.fromEntries(hosts) };
  writeFileSync(LAN_CONFIG_PATH, JSON.stringify({ ...firebaseJson, emulators }));
  return LAN_CONFIG_PATH;
}

export function startEmulators(options: { dataName: string; isLan: boolean }): EmulatorProcess {
  const dataPath = `${DATA_DIRECTORY}/${options.dataName}`;
  mkdirSync(DATA_DIRECTORY, { recursive: true });
  const args = [
    'emulators:start',
    `--project=${EMULATOR_PROJECT_ID}`,
    '--only=auth,firestore,functions',
    `--export-on-exit=${dataPath}`,
    ...(existsSync(dataPath) ? [`--import=${dataPath}`] : []),
    // One process for all functions avoids a cold start for each, but opens a debugger port.
    options.isLan ? `--config=${writeLanConfig()}` : '--inspect-functions=9229',
  ];
  console.log('Starting the Firebase emulators…');
  // Detached, so that it receives one SIGINT. A second one would skip the export.
  const child = spawn('firebase', args, { env: TOOL_ENVIRONMENT, detached: true });
  let isStopping = false;

  child.stderr.pipe(process.stderr);
  child.on('exit', () => {
    console.log(isStopping ? 'Stopped.' : 'The emulators exited. See firebase-debug.log.');
    process.exit(isStopping ? 0 : 1);
  });
  const ready = new Promise<void>((resolve) => {
    createInterface({ input: child.stdout }).on('line', (line) => {
      if (line.includes('All emulators ready')) resolve();
      if (/error|To reset the password/i.test(line)) console.log(line);
    });
  });

  function stopEmulators(): void {
    if (isStopping || child.exitCode !== null) return;
    isStopping = true;
    console.log(`\nSaving the data in ${dataPath}…`);
    child.kill('SIGINT');
  }
  return { ready, stop: stopEmulators };
}
