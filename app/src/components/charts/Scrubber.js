import { clamp } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import useLatestCallback from 'use-latest-callback';
import { useServices } from '../../hooks/useServices.js';

const STEPS = { increment: 1, decrement: -1 };
const ACTIONS = Object.keys(STEPS).map(name => ({ name }));
const MOST_STEPS = 60;

/** Lies over the chart rather than around it, so that redrawing doesn't rebind the gestures. */
function TouchPane({ onPoint }) {
  const gesture = Gesture.Race(
    // A drag up or down is left to the page, which scrolls.
    Gesture.Pan().runOnJS(true).activeOffsetX([-6, 6]).failOffsetY([-12, 12]).onUpdate(onPoint),
    Gesture.Tap().runOnJS(true).maxDistance(12).onStart(onPoint),
  );
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
}

/** Picks one of a chart's `count` items by a tap or a drag. To a screen reader it is a slider. */
export function Scrubber({
  label,
  count,
  selected,
  valueText,
  indexAt,
  onSelect,
  children,
  ...props
}) {
  const { haptics } = useServices();

  function select(index) {
    const next = clamp(index, 0, count - 1);
    if (next === selected) return;
    if (count <= MOST_STEPS) haptics.select();
    onSelect(next);
  }

  const follow = useLatestCallback(({ x }) => select(indexAt(x)));
  const step = ({ nativeEvent }) =>
    select((selected ?? 0) + STEPS[nativeEvent.actionName] * Math.ceil(count / MOST_STEPS));

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={count - 1}
      aria-valuenow={selected ?? 0}
      aria-valuetext={valueText}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={step}
      {...props}
    >
      {children}
      <TouchPane onPoint={follow} />
    </View>
  );
}
