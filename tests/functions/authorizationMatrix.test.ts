import { RefusalError } from '@domain/refusals/refusal';
import type { Handler } from '@functions/core/handler';
import * as deployedFunctions from '@functions/index';

import { ALL_HANDLERS, CALLABLE_CASES } from '../support/callableCases';
import { type CallerName, createCallers } from '../support/callers';
import { callHandler } from '../support/handlers';
import { InMemoryDatabase } from '../support/InMemoryDatabase';
import { createMeteredDatabase } from '../support/meteredDatabase';
import { parseLocalTime } from '../support/testProgram';

// Jest cannot load pdfmake, which is an ES module. The browser tests read the real PDFs.
jest.mock('@functions/reports/pdf/renderPdf', () => ({ renderPdfAsBase64: async () => '' }));

const now = parseLocalTime('2027-03-09 09:00');

/** Sends the callable's valid request as `callerName`, in a database of its own. */
async function sendRequest(handler: Handler, callerName: CallerName) {
  const store = new InMemoryDatabase();
  const { testProgram, callers } = await createCallers(store);
  const input = await CALLABLE_CASES[handler.definition.name].createInput({
    ...testProgram,
    database: store,
    now,
  });
  const database = createMeteredDatabase(store);
  const isAllowed = await callHandler(
    handler,
    { database, caller: callers[callerName], now },
    input,
  ).then(
    // submitEvaluations reports each item's refusal in its result.
    (response) => !(response as { results?: { refusal: unknown }[] }).results?.[0].refusal,
    (error) => (error instanceof RefusalError ? false : Promise.reject(error)),
  );
  return { callerName, isAllowed, writtenCollections: [...database.usage.writtenCollections] };
}

const SCHEDULED_FUNCTION_NAMES = ['closeExpiredCheckIns', 'deleteExpiredUploads'];

test('the matrix has a handler for every deployed callable', () => {
  const handlerNames = ALL_HANDLERS.map(({ definition }) => definition.name);
  expect(Object.keys(deployedFunctions).sort()).toEqual(
    [...handlerNames, ...SCHEDULED_FUNCTION_NAMES].sort(),
  );
});

describe.each(ALL_HANDLERS.map((handler) => [handler.definition.name, handler] as const))(
  '%s',
  (name, handler) => {
    let outcomes: Awaited<ReturnType<typeof sendRequest>>[];

    beforeAll(async () => {
      const callerNames = Object.keys(
        (await createCallers(new InMemoryDatabase())).callers,
      ) as CallerName[];
      outcomes = await Promise.all(
        callerNames.map((callerName) => sendRequest(handler, callerName)),
      );
    });

    test('succeeds for exactly the expected callers', () => {
      const allowed = outcomes
        .filter(({ isAllowed }) => isAllowed)
        .map(({ callerName }) => callerName);
      expect(allowed).toEqual(CALLABLE_CASES[name].allowed);
    });

    test('writes nothing but a rate limit counter when it refuses', () => {
      const written = outcomes
        .filter(({ isAllowed }) => !isAllowed)
        .flatMap((outcome) => outcome.writtenCollections);
      expect(written.filter((collection) => collection !== 'rateLimits')).toEqual([]);
    });

    test('refuses input that is not an object', async () => {
      const database = new InMemoryDatabase();
      const caller = (await createCallers(database)).callers[CALLABLE_CASES[name].allowed[0]];
      await expect(callHandler(handler, { database, caller, now }, 'text')).rejects.toMatchObject({
        reason: 'invalid_input',
      });
    });
  },
);
