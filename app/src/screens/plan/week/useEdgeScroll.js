import { useEffect } from 'react';
import { scrollTo, useFrameCallback } from 'react-native-reanimated';

const EDGE = 56;
const TOP_SPEED_PER_MS = 0.6;
const LEAST_PULL = 16;

/** Scrolls while a drag rests near the top or the bottom, until the week's end is in view. */
export function useEdgeScroll({ scroller, scrollY, pressedAt, pointerY, frames }, isDragging) {
  const { setActive } = useFrameCallback(({ timeSincePreviousFrame }) => {
    if (!frames.get()) return;
    const { view, days } = frames.get();
    const y = pointerY.get();
    const scrolled = scrollY.get() - pressedAt.get().scrollY;
    // A card picked up at the edge scrolls nothing until it is pulled that way.
    const pull = y - pressedAt.get().y;

    let depth = 0;
    if (pull < -LEAST_PULL && days[0].top - scrolled < view.top + EDGE) {
      depth = Math.max(-EDGE, Math.min(0, y - view.top - EDGE));
    } else if (
      pull > LEAST_PULL &&
      days[days.length - 1].bottom - scrolled > view.bottom - LEAST_PULL
    ) {
      depth = Math.min(EDGE, Math.max(0, y - view.bottom + EDGE));
    }
    const step = (depth / EDGE) * TOP_SPEED_PER_MS * Math.min(timeSincePreviousFrame ?? 0, 40);
    if (step) scrollTo(scroller, 0, scrollY.get() + step, false);
  }, false);

  useEffect(() => setActive(isDragging), [setActive, isDragging]);
}
