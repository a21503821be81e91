/* Runs the npm scripts that the arguments name, in order, against empty emulators. */
import { EMULATOR_PORTS, EMULATOR_PROJECT_ID } from '../emulators';
import { requireFreePorts, requirePrograms, runCommand } from './environment';

async function main(): Promise<void> {
  requirePrograms(['java', 'firebase', 'chromium']);
  await requireFreePorts(Object.values(EMULATOR_PORTS));
  runCommand('npm', ['run', '--silent', 'build:functions']);
  const scriptNames = process.argv.slice(2);
  runCommand('firebase', [
    'emulators:exec',
    `--project=${EMULATOR_PROJECT_ID}`,
    '--only=auth,firestore,functions',
    '--log-verbosity=QUIET',
    // Runs all functions in one process. Otherwise each has its own, and its own cold start.
    '--inspect-functions=9229',
    scriptNames.map((name) => `npm run ${name}`).join(' && '),
  ]);
}

void main();
