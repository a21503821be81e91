import type { QuerySpec } from '@domain/data/query';
import type { Database, Reader, Writer } from '@functions/core/database';

import { requireIndex } from './indexes';

interface Usage {
  /** Billed reads: one per document, and one for an empty result. */
  readCount: number;
  writeCount: number;
  writtenCollections: Set<string>;
}

/** Wraps `database`, and counts what passes through it. */
export function createMeteredDatabase(database: Database): Database & { usage: Usage } {
  const usage: Usage = { readCount: 0, writeCount: 0, writtenCollections: new Set() };

  const meterReader = (reader: Reader): Reader => ({
    get(collection, id) {
      usage.readCount += 1;
      return reader.get(collection, id);
    },
    getAll(collection, ids) {
      usage.readCount += new Set(ids).size;
      return reader.getAll(collection, ids);
    },
    async list(query) {
      requireIndex(query as QuerySpec);
      const documents = await reader.list(query);
      usage.readCount += Math.max(1, documents.length);
      return documents;
    },
  });

  const meterWriter = (writer: Writer): Writer => {
    const countWrite =
      <Arguments extends unknown[]>(write: (...args: Arguments) => void) =>
      (...args: Arguments) => {
        usage.writeCount += 1;
        usage.writtenCollections.add(args[0] as string);
        write(...args);
      };
    return {
      set: countWrite(writer.set),
      update: countWrite(writer.update),
      merge: countWrite(writer.merge),
      addToArrays: countWrite(writer.addToArrays),
      delete: countWrite(writer.delete),
    };
  };

  return {
    usage,
    ...meterReader(database),
    async *streamSummaries(query) {
      requireIndex(query as QuerySpec);
      let documentCount = 0;
      for await (const document of database.streamSummaries(query)) {
        documentCount += 1;
        yield document;
      }
      usage.readCount += Math.max(1, documentCount);
    },
    createId: () => database.createId(),
    runBatch: (operation) => database.runBatch((writer) => operation(meterWriter(writer))),
    runTransaction: (operation) =>
      database.runTransaction((transaction) =>
        operation({ ...meterReader(transaction), ...meterWriter(transaction) }),
      ),
  };
}
