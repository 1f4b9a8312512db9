import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { useRun } from '../../../hooks/useRun.js';

// An import changes the history many times a second.
const SETTLING_MS = 1000;

/** The latest answer of the thunk that `selectReader` gives. Undefined until the first is in. */
export function useReader(selectReader) {
  const run = useRun();
  const reader = useSelector(selectReader);
  const [first] = useState(() => reader);
  const [answer, setAnswer] = useState();

  useEffect(() => {
    let isCurrent = true;
    const take = ({ result }) =>
      setAnswer(shown => (isCurrent ? (result ?? shown) : (shown ?? result)));
    const timer = setTimeout(() => run(reader).then(take), reader === first ? 0 : SETTLING_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [run, reader, first]);

  return answer;
}
