/* Exports the dev entry for the web, and serves it on the port that the argument names. */
import { createServer } from 'node:http';

import serveFiles from 'serve-handler';

import { runCommand } from './environment';

const OUTPUT_DIRECTORY = '.data/web';

runCommand('npx', ['expo', 'export', '--platform=web', `--output-dir=${OUTPUT_DIRECTORY}`], 'dev');

const options = {
  public: `dev/${OUTPUT_DIRECTORY}`,
  rewrites: [{ source: '**', destination: '/index.html' }],
};
createServer((request, response) => serveFiles(request, response, options)).listen(
  Number(process.argv[2]),
  '127.0.0.1',
);
