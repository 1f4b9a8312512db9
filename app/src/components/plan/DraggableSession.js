import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { RADIUS, themedStyles } from '../../theme/index.js';
import { SessionCard } from '../training/SessionCard.js';
import { verdictLook } from '../training/verdictLook.js';
import { Pill } from '../ui/index.js';
import { dragGesture } from './dragGesture.js';

/** `verdict` is that of the day under the card, while it is dragged. */
export function DraggableSession({ session, drag, isDragged, verdict }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const gesture = useMemo(() => dragGesture(session, drag), [session, drag]);
  const { offsetY } = drag;
  const position = useAnimatedStyle(() => ({
    transform: [
      { translateY: isDragged ? offsetY.get() : 0 },
      { rotate: isDragged ? '-1.5deg' : '0deg' },
    ],
  }));
  const look = isDragged && verdict && verdictLook(verdict, t);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <Animated.View
        testID={isDragged ? 'dragged' : undefined}
        style={[position, isDragged && styles.lifted]}
      >
        <SessionCard session={session} isDragging={drag.isUnderWay} />
        {look && (
          <View style={styles.verdict}>
            <Pill tone={look.tone} label={look.label} />
          </View>
        )}
      </Animated.View>
    </GestureDetector>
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
