import { useState } from 'react';

import type { Loadable } from './loadable';

/** Keeps the previous data while a changed query loads. `data` must keep its identity. */
export function useLastLoaded<T>(loadable: Loadable<T>): Loadable<T> {
  const [lastData, setLastData] = useState(loadable.data);
  if (loadable.data !== undefined && loadable.data !== lastData) setLastData(loadable.data);
  return loadable.data === undefined && !loadable.error
    ? { ...loadable, data: lastData }
    : loadable;
}
