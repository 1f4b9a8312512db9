import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, PointerType } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import useLatestCallback from 'use-latest-callback';
import { SessionCard } from '../../../components/training/SessionCard.js';
import { verdictLook } from '../../../components/training/verdictLook.js';
import { Pill } from '../../../components/ui/index.js';
import { useTranslate } from '../../../hooks/useTranslate.js';
import { RADIUS, themedStyles } from '../../../theme/index.js';

const HOLD_MS = 220;
const MOUSE_SLOP = 6;

/** A finger holds the card first, so that a swipe still scrolls the week. A mouse just drags. */
function dragGesture({ pressedAt, pointerY, scrollY }, { onLift, onDrop }) {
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

/** Lies over the card rather than around it, so that a change of week doesn't rebind the gestures. */
function Grip({ drag, ...handlers }) {
  return (
    <GestureDetector gesture={dragGesture(drag, handlers)} touchAction="pan-y">
      <View style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
}

/** `verdict` is that of the day under the card, while it is dragged. */
export function DraggableSession({ session, drag, isDragged, verdict }) {
  const t = useTranslate();
  const styles = useStyles();
  const held = useRef();
  const lift = useLatestCallback(() => (held.current = drag.lift(session)));
  const drop = useLatestCallback(y => drag.drop(held.current, y));
  const { offsetY } = drag;
  const position = useAnimatedStyle(() => ({
    transform: [
      { translateY: isDragged ? offsetY.get() : 0 },
      { rotate: isDragged ? '-1.5deg' : '0deg' },
    ],
  }));
  const look = isDragged && verdict && verdictLook(verdict, t);

  return (
    <Animated.View
      testID={isDragged ? 'dragged' : undefined}
      style={[position, isDragged && styles.lifted]}
    >
      <SessionCard session={session} isDragging={drag.isUnderWay}>
        <Grip drag={drag} onLift={lift} onDrop={drop} />
      </SessionCard>
      {look && (
        <View style={styles.verdict}>
          <Pill tone={look.tone} label={look.label} />
        </View>
      )}
    </Animated.View>
  );
}

const useStyles = themedStyles(colors => ({
  lifted: {
    zIndex: 1,
    borderRadius: RADIUS.row,
    backgroundColor: colors.card,
    boxShadow: `0 8px 24px -6px ${colors.scrim}`,
  },
  verdict: {
    position: 'absolute',
    bottom: '100%',
    right: 8,
    marginBottom: -8,
    borderRadius: RADIUS.round,
    backgroundColor: colors.card,
  },
}));
