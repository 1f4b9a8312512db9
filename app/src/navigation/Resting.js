import { useIsFocused } from '@react-navigation/native';
import { createAction } from '@reduxjs/toolkit';
import { Activity, createContext, useContext, useDeferredValue, useEffect, useState } from 'react';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { useFormat } from '../hooks/useFormat.js';
import { selectAll } from '../store/records/selectors.js';
import { useColors, useIsTextLarge } from '../theme/index.js';

const RestingContext = createContext(null);
const tabOpened = createAction('navigation/tabOpened');

/**
 * A closed tab's first screen rests, once it has heard of the blur and closed its sheet. Those
 * above it go on, since they may be reading a file or guarding a form.
 */
export function RestingWhenClosed({ name, children }) {
  const dispatch = useDispatch();
  const isOpen = useIsFocused();
  const isClosed = !useDeferredValue(isOpen) && !isOpen;
  // React subscribes a woken component to the store again, but may not ask what it has missed.
  useEffect(() => {
    if (!isClosed) dispatch(tabOpened());
  }, [dispatch, isClosed]);
  return <RestingContext value={isClosed ? name : null}>{children}</RestingContext>;
}

const selectPlanCount = state => selectAll('plan')(state).length;

/**
 * A screen that rests hears nothing from the store, so its parts may hold a plan or a session that
 * is gone. What would draw them again drops the screen instead, until it is next opened.
 */
export function Resting({ name, children }) {
  const isResting = useContext(RestingContext) === name;
  const basis = [useFormat(), useColors(), useIsTextLarge(), useSelector(selectPlanCount)];
  const [drawnOn, setDrawnOn] = useState(basis);
  const isStale = !shallowEqual(drawnOn, basis);
  if (isStale && !isResting) setDrawnOn(basis);
  if (isStale && isResting && drawnOn) setDrawnOn(null);
  return (
    <Activity mode={isResting ? 'hidden' : 'visible'}>
      {!(isStale && isResting) && children}
    </Activity>
  );
}
