/** The state of a read from the server. `data` is undefined until it has loaded. */
export interface Loadable<T> {
  data: T | undefined;
  error: unknown;
  retry: () => void;
}

type LoadedValues<T> = { [K in keyof T]: T[K] extends Loadable<infer V> ? V : never };

/** Has data once every member has. */
export function combineLoadables<T extends Record<string, Loadable<unknown>>>(
  loadables: T,
): Loadable<LoadedValues<T>> {
  const entries = Object.entries(loadables);
  const isLoaded = entries.every(([, loadable]) => loadable.data !== undefined);
  const values = Object.fromEntries(entries.map(([name, loadable]) => [name, loadable.data]));
  return {
    data: isLoaded ? (values as LoadedValues<T>) : undefined,
    error: entries.find(([, loadable]) => loadable.error)?.[1].error ?? null,
    retry: () => entries.forEach(([, loadable]) => loadable.retry()),
  };
}

export function mapLoadable<T, U>(loadable: Loadable<T>, transform: (data: T) => U): Loadable<U> {
  return { ...loadable, data: loadable.data === undefined ? undefined : transform(loadable.data) };
}
