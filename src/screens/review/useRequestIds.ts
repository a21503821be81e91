import { useState } from 'react';

import { createId } from '@/device/createId';

interface RequestIds {
  /** The same id for `key` until it is released, so that a retry cannot save twice. */
  getId: (key: string) => string;
  releaseId: (key: string) => void;
}

export function useRequestIds(): RequestIds {
  const [idsByKey] = useState(() => new Map<string, string>());
  return {
    getId(key) {
      const id = idsByKey.get(key) ?? createId();
      idsByKey.set(key, id);
      return id;
    },
    releaseId: (key) => void idsByKey.delete(key),
  };
}
