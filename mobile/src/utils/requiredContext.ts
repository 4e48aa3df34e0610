import { createContext, useContext } from 'react';

export function createRequiredContext<Value>(name: string) {
  const Context = createContext<Value | null>(null);

  function useRequired(): Value {
    const value = useContext(Context);
    if (!value) {
      throw new Error(`${name} is used outside its provider.`);
    }
    return value;
  }

  return [Context, useRequired] as const;
}
