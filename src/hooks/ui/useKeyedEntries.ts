import { useCallback, useState } from 'react';

/** Sets `value` under `id`, and returns a function that removes it. */
export type SetEntry<Value> = (id: string, value: Value) => () => void;

/** Values that descendants contribute by id, in order of insertion. */
export function useKeyedEntries<Value>(): [ReadonlyMap<string, Value>, SetEntry<Value>] {
  const [entries, setEntries] = useState<ReadonlyMap<string, Value>>(new Map());
  const setEntry = useCallback<SetEntry<Value>>((id, value) => {
    setEntries(current => new Map(current).set(id, value));
    return () => setEntries(current => new Map([...current].filter(([key]) => key !== id)));
  }, []);
  return [entries, setEntry];
}
