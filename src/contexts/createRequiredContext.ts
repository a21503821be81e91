import { type Context, createContext, useContext } from 'react';

/** Returns a context and a hook that throws outside the context's provider. */
export function createRequiredContext<T>(name: string): [Context<T | null>, () => T] {
  const context = createContext<T | null>(null);
  function useRequiredContext(): T {
    const value = useContext(context);
    if (value === null) throw new Error(`No ancestor provides ${name}`);
    return value;
  }
  return [context, useRequiredContext];
}
