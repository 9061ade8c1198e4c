import {useCallback, useState} from 'react';

/** The date of the oldest data on a screen, and how its reads make theirs known. */
export function useOldestSavedAt() {
  const [notes, setNotes] = useState<{savedAt: number}[]>([]);

  const noteSavedAt = useCallback((savedAt: number) => {
    const note = {savedAt};
    setNotes(others => [...others, note]);
    return () => setNotes(all => all.filter(other => other !== note));
  }, []);

  const dates = notes.map(note => note.savedAt);
  return [
    dates.length > 0 ? Math.min(...dates) : undefined,
    noteSavedAt,
  ] as const;
}
