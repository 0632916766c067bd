import { type Context, createContext, use } from 'react';

/** Returns a context and a hook that throws if no provider of that context is above the caller. */
export function createRequiredContext<Value>(providerName: string): [Context<Value | null>, () => Value] {
  const RequiredContext = createContext<Value | null>(null);

  function useRequiredContext(): Value {
    const value = use(RequiredContext);
    if (value === null) throw new Error(`The component is not inside a ${providerName}.`);
    return value;
  }

  return [RequiredContext, useRequiredContext];
}
