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

function failUnlessMouse({ pointerType }, state) {
  'worklet';
  if (pointerType !== PointerType.MOUSE) state.fail();
}

/** A finger holds the card first, so that a swipe still scrolls the week. A mouse just drags. */
function dragGesture({ press, follow }, { onLift, onDrop }) {
  function lift() {
    'worklet';
    scheduleOnRN(onLift);
  }
  function drop({ absoluteY }, wasReleased) {
    'worklet';
    scheduleOnRN(onDrop, wasReleased ? absoluteY : null);
  }
  const pan = () => Gesture.Pan().onBegin(press).onStart(lift).onUpdate(follow).onEnd(drop);
  return Gesture.Race(
    pan().activateAfterLongPress(HOLD_MS),
    pan().minDistance(MOUSE_SLOP).onTouchesDown(failUnlessMouse),
  );
}

/** Lies over the card rather than around it, so that a change of week doesn't rebind the gestures. */
function Grip({ drag, ...handlers }) {
  return (
    <GestureDetector gesture={dragGesture(drag, handlers)} touchAction="pan-y">
      <View style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
}

/** The card's double, which follows the pointer. `verdict` is that of the day under it. */
function LiftedCard({ session, drag: { offsetY }, verdict }) {
  const t = useTranslate();
  const styles = useStyles();
  const position = useAnimatedStyle(() => ({
    transform: [{ translateY: offsetY.get() }, { rotate: '-1.5deg' }],
  }));
  const look = verdict && verdictLook(verdict, t);

  return (
    <Animated.View aria-hidden style={[styles.lifted, position]}>
      <SessionCard session={session} testID={undefined} />
      {look && (
        <View style={styles.verdict}>
          <Pill tone={look.tone} label={look.label} />
        </View>
      )}
    </Animated.View>
  );
}

/** The card itself stays in its place, unseen while it is dragged, since it holds the gesture. */
export function DraggableSession({ session, drag, isDragged, verdict }) {
  const styles = useStyles();
  const held = useRef();
  const lift = useLatestCallback(() => (held.current = drag.lift(session)));
  const drop = useLatestCallback(y => drag.drop(held.current, y));

  return (
    <View
      testID={isDragged ? 'dragged' : undefined}
      collapsable={false}
      style={isDragged && styles.onTop}
    >
      <SessionCard
        session={session}
        isDragging={drag.isUnderWay}
        style={isDragged && styles.unseen}
      >
        <Grip drag={drag} onLift={lift} onDrop={drop} />
      </SessionCard>
      {isDragged && <LiftedCard session={session} drag={drag} verdict={verdict} />}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  onTop: { zIndex: 1 },
  unseen: { opacity: 0 },
  lifted: {
    position: 'absolute',
    inset: 0,
    pointerEvents: 'none',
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
