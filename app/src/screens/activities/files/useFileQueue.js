import { Mutex, attemptAsync } from 'es-toolkit';
import { useCallback, useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { v4 as uuid } from 'uuid';
import { useErrorText } from '../../../hooks/useErrorText.js';
import { importFile } from '../../../store/activities/index.js';

/**
 * Imports files one at a time; a refused one doesn't stop the rest. An item is `{id, file, status}`:
 * `waiting`, `reading` with its `share`, `refused` with its `reason`, or the outcome of its import.
 */
export function useFileQueue() {
  const dispatch = useDispatch();
  const errorText = useErrorText();
  const [items, setItems] = useState([]);
  const [turn] = useState(() => new Mutex());
  const [unanswered] = useState(() => new Set());

  // The queue goes on after the screen has closed, but nobody is left to name a sport.
  useEffect(
    () => () => {
      turn.acquire().then(() => {
        unanswered.forEach(file => file.discard());
        turn.release();
      });
    },
    [turn, unanswered],
  );

  const read = useCallback(
    async ({ id, file }, sport) => {
      const update = fields =>
        setItems(all => all.map(item => (item.id === id ? { id, file, ...fields } : item)));
      const onProgress = share => update({ status: 'reading', share });

      update({ status: 'waiting' });
      await turn.acquire();
      onProgress(0);
      const [error, outcome] = await attemptAsync(() =>
        dispatch(importFile(file, { sport, onProgress })),
      );
      update(outcome ?? { status: 'refused', reason: errorText(error) });
      if (outcome?.status === 'needsSport') unanswered.add(file);
      else file.discard();
      turn.release();
    },
    [dispatch, errorText, turn, unanswered],
  );

  function add(files) {
    const added = files.map(file => ({ id: uuid(), file, status: 'waiting' }));
    setItems(all => [...added, ...all]);
    added.forEach(item => read(item));
  }

  const pendingCount = items.filter(({ status }) => ['waiting', 'reading'].includes(status)).length;
  return { items, pendingCount, add, read };
}
