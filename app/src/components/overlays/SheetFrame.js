import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { createContext, useContext } from 'react';
import { View } from 'react-native';
import Animated, { clamp, Easing, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { faded, GUTTER, PALETTES, RADIUS, themedStyles } from '../../theme/index.js';

export const SLIDE = { duration: 220, easing: Easing.out(Easing.cubic) };

const FADES_OVER = 160;

// The library's own labels are English only, and the close button already serves a screen reader.
const UNLABELLED = { accessible: false, accessibilityRole: 'none', accessibilityLabel: '' };

/** `{content, dark}`. As props, these would make the library set up all its animations again. */
export const FramedContext = createContext(null);

const useTopInset = () => useSafeAreaInsets().top + GUTTER;

// The library's backdrop follows the sheet's index, which jumps when the content's height changes.
function Scrim({ animatedPosition }) {
  const styles = useStyles();
  const closedAt = useSafeAreaFrame().height - useTopInset();
  const fade = useAnimatedStyle(() => ({
    opacity: clamp((closedAt - animatedPosition.get()) / FADES_OVER, 0, 1),
  }));
  return <Animated.View pointerEvents="none" style={[styles.scrim, fade]} />;
}

function Background({ style }) {
  const styles = useStyles();
  const { dark } = useContext(FramedContext);
  return <View style={[styles.background, dark && styles.dark, style]} />;
}

const Handle = () => <View style={useStyles().handle} />;
const Content = () => useContext(FramedContext).content;

/** It starts by rising, since the library ignores a command that comes before it is laid out. */
export function SheetFrame({ ref, scrollerRef, onResize, onRest }) {
  return (
    <BottomSheet
      ref={ref}
      {...UNLABELLED}
      enablePanDownToClose
      onChange={index => index === 0 && onRest('up')}
      onClose={() => onRest('down')}
      topInset={useTopInset()}
      animationConfigs={SLIDE}
      keyboardBlurBehavior="restore"
      backdropComponent={Scrim}
      backgroundComponent={Background}
      handleComponent={Handle}
    >
      <BottomSheetScrollView
        ref={scrollerRef}
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={onResize}
      >
        <Content />
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const useStyles = themedStyles(colors => ({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  background: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.card,
    pointerEvents: 'none',
  },
  dark: { backgroundColor: PALETTES.dark.card },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: 10,
    borderRadius: 2,
    backgroundColor: faded(colors.secondText, 0.4),
  },
}));
