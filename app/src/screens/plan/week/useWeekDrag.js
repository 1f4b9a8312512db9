import { delay, sortBy } from 'es-toolkit';
import { useMemo, useState } from 'react';
import {
  useAnimatedReaction,
  useAnimatedRef,
  useDerivedValue,
  useReducedMotion,
  useScrollOffset,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useStore } from 'react-redux';
import { useMove } from '../../../components/training/useMove.js';
import { useServices } from '../../../hooks/useServices.js';
import { selectMoveJudge } from '../../../store/training/index.js';
import { useEdgeScroll } from './useEdgeScroll.js';

const SETTLE_MS = 160;

const frameOf = view =>
  new Promise(resolve =>
    view.measureInWindow((_x, top, _width, height) => resolve({ top, bottom: top + height })),
  );

function dateAt(frames, y) {
  'worklet';
  return frames?.days.find(day => day.top <= y && y < day.bottom)?.date ?? null;
}

/**
 * Dragging between the days of a scrolling week. The days are measured once, when a card is
 * lifted; after that the UI thread alone follows the pointer, and React hears only of a new day.
 */
export function useWeekDrag() {
  const { haptics } = useServices();
  const store = useStore();
  const move = useMove();
  const animated = !useReducedMotion();
  const scroller = useAnimatedRef();
  const scrollY = useScrollOffset(scroller);
  const pressedAt = useSharedValue({ y: 0, scrollY: 0 });
  const pointerY = useSharedValue(0);
  const frames = useSharedValue(null);
  const scrolled = useDerivedValue(() => scrollY.get() - pressedAt.get().scrollY);
  const offsetY = useDerivedValue(() => pointerY.get() - pressedAt.get().y + scrolled.get());
  const [dayViews] = useState(() => new Map());
  const [dragged, setDragged] = useState(null);
  const [hovered, setHovered] = useState(null);

  useEdgeScroll({ scroller, scrollY, pressedAt, pointerY, frames }, Boolean(dragged));
  useAnimatedReaction(
    () => dateAt(frames.get(), pointerY.get() + scrolled.get()),
    (date, previous) => {
      if (date !== previous && frames.get()) scheduleOnRN(setHovered, date);
    },
  );

  const drag = useMemo(() => {
    let lifted = null;
    let measuring;
    async function measure() {
      const days = [...dayViews].map(async ([date, view]) => ({ date, ...(await frameOf(view)) }));
      const view = await frameOf(scroller.current.getNativeScrollRef());
      frames.set({ view, days: sortBy(await Promise.all(days), ['date']) });
    }

    return {
      offsetY,
      press: ({ absoluteY }) => {
        'worklet';
        pressedAt.set({ y: absoluteY, scrollY: scrollY.get() });
        pointerY.set(absoluteY);
      },
      follow: ({ absoluteY }) => {
        'worklet';
        pointerY.set(absoluteY);
      },
      placeDay(date, view) {
        if (view) dayViews.set(date, view);
        else dayViews.delete(date);
      },
      async showDay(date) {
        const [view, day] = await Promise.all(
          [scroller.current.getNativeScrollRef(), dayViews.get(date)].map(frameOf),
        );
        const offCentre = (day.top + day.bottom - view.top - view.bottom) / 2;
        scroller.current.scrollTo({ y: scrollY.get() + offCentre, animated });
      },
      isUnderWay: () => lifted !== null,
      lift(session) {
        haptics.select();
        lifted = { ...session, judge: selectMoveJudge(store.getState(), session) };
        setDragged(lifted);
        setHovered(null);
        measuring = measure();
        return lifted;
      },
      async drop(held, y) {
        await measuring;
        if (held !== lifted) return;
        const date = (y !== null && dateAt(frames.get(), y + scrolled.get())) || held.date;
        frames.set(null);
        const isMove = date !== held.date;
        const lands = isMove && !held.judge(date).refusal;
        if (lands) setDragged({ ...held, droppedOn: date });
        else pointerY.set(withTiming(pressedAt.get().y - scrolled.get(), { duration: SETTLE_MS }));
        await Promise.all([isMove && move(held, date), delay(SETTLE_MS)]);
        if (lifted === held) setDragged((lifted = null));
      },
    };
  }, [
    animated,
    dayViews,
    frames,
    haptics,
    move,
    offsetY,
    pointerY,
    pressedAt,
    scrollY,
    scrolled,
    scroller,
    store,
  ]);

  return { scroller, drag, dragged, hovered: dragged && hovered };
}
