import { useCallback, useMemo, useState } from 'react';
import type { RoundEntry, TaskEntry } from '../../utils/task-rounds';

function isRound(entry: { type: string }): entry is RoundEntry {
  return entry.type === 'round';
}

/** Lists up to `maxTaskCount` tasks of each open round after it. */
export function useOpenRounds<Entry extends { type: string }>(
  closedEntries: Entry[],
  maxTaskCount = Infinity,
) {
  const [openKeys, setOpenKeys] = useState<string[]>([]);
  const toggleRound = useCallback((key: string) => {
    setOpenKeys((keys) =>
      keys.includes(key) ? keys.filter((other) => other !== key) : [...keys, key],
    );
  }, []);

  const entries = useMemo(
    () =>
      closedEntries.flatMap((entry): (Entry | TaskEntry)[] => {
        if (!isRound(entry) || !openKeys.includes(entry.key)) return [entry];
        const taskEntries = entry.tasks
          .slice(0, maxTaskCount)
          .map((task): TaskEntry => ({ type: 'task', key: task.id, task, isInRound: true }));
        return [entry, ...taskEntries];
      }),
    [closedEntries, maxTaskCount, openKeys],
  );
  return { entries, openKeys, toggleRound };
}
