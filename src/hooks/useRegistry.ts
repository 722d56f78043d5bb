import { useCallback, useState } from 'react';

/** Stores `value` under `id`, and returns a function that removes it. */
export type Register<Value> = (id: string, value: Value) => () => void;

/** Values that descendants contribute by id, in order of registration. */
export function useRegistry<Value>(): [ReadonlyMap<string, Value>, Register<Value>] {
  const [entries, setEntries] = useState<ReadonlyMap<string, Value>>(new Map());
  const register = useCallback<Register<Value>>((id, value) => {
    setEntries(current => new Map(current).set(id, value));
    return () => setEntries(current => new Map([...current].filter(([key]) => key !== id)));
  }, []);
  return [entries, register];
}
