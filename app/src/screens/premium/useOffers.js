import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectIsOnline } from '../../store/device/selectors.js';
import { loadOffers } from '../../store/premium/index.js';

/** The store's offers: null while they load, and empty where the store can't be reached. */
export function useOffers() {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const [offers, setOffers] = useState(null);
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    dispatch(loadOffers())
      .catch(() => [])
      .then(loaded => isCurrent && setOffers(loaded));
    return () => {
      isCurrent = false;
    };
  }, [dispatch, isOnline, attempt]);

  function retry() {
    setOffers(null);
    setAttempt(attempt + 1);
  }

  return { offers, retry };
}
