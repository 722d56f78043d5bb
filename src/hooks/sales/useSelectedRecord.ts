import { useEffect, useState } from 'react';
import type { RecordListState } from './useRecordList';

/**
 * The id of the selected record. Setting null selects the first record of the next current `list`,
 * once, so that neither a new sale nor an earlier result replaces it.
 */
export function useSelectedRecord(
  list: RecordListState,
): [string | null, (id: string | null) => void] {
  const [chosenId, setChosenId] = useState<string | null>(null);
  const firstId = list.isStale ? undefined : list.records?.[0]?.id;

  useEffect(() => {
    if (chosenId === null && firstId !== undefined) {
      setChosenId(firstId);
    }
  }, [chosenId, firstId]);

  return [chosenId ?? firstId ?? null, setChosenId];
}
