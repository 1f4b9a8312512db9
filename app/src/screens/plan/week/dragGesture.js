import { Gesture, PointerType } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

const HOLD_MS = 220;
const MOUSE_SLOP = 6;

/** A finger holds the card first, so that a swipe still scrolls the week. A mouse just drags. */
export function dragGesture({ pressedAt, pointerY, scrollY }, { onLift, onDrop }) {
  const pan = () =>
    Gesture.Pan()
      .onBegin(({ absoluteY }) => {
        pressedAt.set({ y: absoluteY, scrollY: scrollY.get() });
        pointerY.set(absoluteY);
      })
      .onStart(() => scheduleOnRN(onLift))
      .onUpdate(({ absoluteY }) => pointerY.set(absoluteY))
      .onEnd(({ absoluteY }, wasReleased) => scheduleOnRN(onDrop, wasReleased ? absoluteY : null));

  const byMouse = pan()
    .minDistance(MOUSE_SLOP)
    .onTouchesDown(({ pointerType }, state) => {
      'worklet';
      if (pointerType !== PointerType.MOUSE) state.fail();
    });
  return Gesture.Race(pan().activateAfterLongPress(HOLD_MS), byMouse);
}
