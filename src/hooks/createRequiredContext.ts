import {createContext, useContext} from 'react';

/** A context with no default, and the hook that reads it. */
export function createRequiredContext<Value>(name: string) {
  const Context = createContext<Value | undefined>(undefined);
  Context.displayName = name;

  function useValue(): Value {
    const value = useContext(Context);
    if (value === undefined) {
      throw new Error(`${name} is read outside its provider`);
    }
    return value;
  }

  return [Context, useValue] as const;
}
