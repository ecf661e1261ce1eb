import { createInterface } from 'node:readline';

import { createHttpRequester } from '../../src/receiver/http/http-requester';
import { openNodeSocket } from '../node-network/open-node-socket';
import { type HeadlessOptions, parseOptions, USAGE } from './parse-options';
import { runHeadless } from './run-headless';

const USAGE_ERROR_EXIT_CODE = 2;

function readOptions(): HeadlessOptions {
  try {
    return parseOptions(process.argv.slice(2));
  } catch (error) {
    console.error(`${(error as Error).message}\n${USAGE}`);
    process.exit(USAGE_ERROR_EXIT_CODE);
  }
}

void runHeadless(
  { openSocket: openNodeSocket, sendHttpRequest: createHttpRequester(fetch) },
  readOptions(),
  {
    inputLines: createInterface({ input: process.stdin }),
    writeLine: (line) => process.stdout.write(`${line}\n`),
  },
);
