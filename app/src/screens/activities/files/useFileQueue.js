import { Mutex, attemptAsync, countBy } from 'es-toolkit';
import { useCallback, useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { v4 as uuid } from 'uuid';
import { importFile } from '../../../store/activities/index.js';

/** A zip's item counts its files. Those that need the athlete's eye follow it as items of their own. */
function itemsOf(item, { files, ...outcome }) {
  if (!files) return [{ ...item, ...outcome }];
  const counts = countBy(files, ({ status = 'refused' }) => status);
  const open = files.filter(each => !each.sourceIds);
  return [
    { ...item, ...outcome, counts },
    ...open.map(({ name, packedFile = { name }, ...fields }) => ({
      id: uuid(),
      file: packedFile,
      status: 'refused',
      ...fields,
    })),
  ];
}

/**
 * Imports files one at a time; a refused one doesn't stop the rest. An item is `{id, file, status}`:
 * `waiting`, `reading` with its `share`, `refused` with its `error`, or the outcome of its import.
 */
export function useFileQueue() {
  const dispatch = useDispatch();
  const [items, setItems] = useState([]);
  const [turn] = useState(() => new Mutex());
  const [unanswered] = useState(() => new Set());

  // The queue goes on after the screen has closed, but nobody is left to name a sport.
  useEffect(
    () => () => {
      turn.acquire().then(() => {
        unanswered.forEach(file => file.discard?.());
        turn.release();
      });
    },
    [turn, unanswered],
  );

  const enqueue = useCallback(
    (queued, sport) => {
      const ids = new Set(queued.map(({ id }) => id));
      const waiting = ({ id, file }) => ({ id, file, status: 'waiting' });
      setItems(all => all.map(item => (ids.has(item.id) ? waiting(item) : item)));

      queued.forEach(async ({ id, file }) => {
        const update = outcome => {
          const next = itemsOf({ id, file }, outcome);
          setItems(all => all.flatMap(item => (item.id === id ? next : item)));
        };
        const onProgress = progress => update({ status: 'reading', ...progress });

        await turn.acquire();
        onProgress({ share: 0 });
        const [error, outcome] = await attemptAsync(() =>
          dispatch(importFile(file, { sport, onProgress })),
        );
        update(outcome ?? { status: 'refused', error });
        if (outcome?.status === 'needsSport') unanswered.add(file);
        else file.discard?.();
        turn.release();
      });
    },
    [dispatch, turn, unanswered],
  );

  function add(files) {
    const added = files.map(file => ({ id: uuid(), file }));
    setItems(all => [...added, ...all]);
    enqueue(added);
  }

  const pendingCount = items.filter(({ status }) => ['waiting', 'reading'].includes(status)).length;
  return { items, pendingCount, add, answer: enqueue };
}
