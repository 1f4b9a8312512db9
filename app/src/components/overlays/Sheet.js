import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { NavigationContext } from '@react-navigation/native';
import { Fragment, useContext, useEffect, useRef } from 'react';
import { View } from 'react-native';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../../hooks/useServices.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { DarkTheme, faded, GUTTER, PALETTES, RADIUS, themedStyles } from '../../theme/index.js';
import { IconButton } from '../ui/IconButton.js';
import { X } from '../ui/icons.js';
import { Stack } from '../ui/Stack.js';
import { Text } from '../ui/Text.js';
import { InputContext } from '../ui/TextField.js';
import { useModal } from './useModal.js';

const MOTION = { duration: 220, easing: Easing.out(Easing.cubic) };
const DARK_BACKGROUND = { backgroundColor: PALETTES.dark.card };

// The library's own labels are English only, and the close button already serves a screen reader.
const UNLABELLED = {
  accessible: false,
  accessibilityRole: 'none',
  accessibilityLabel: '',
  accessibilityHint: '',
};

const Backdrop = props => (
  <BottomSheetBackdrop {...props} {...UNLABELLED} appearsOnIndex={0} disappearsOnIndex={-1} />
);
const Background = ({ style }) => <View style={[useStyles().background, style]} />;
const Handle = () => <View style={useStyles().handle} />;

function Content({ title, label, onClose, children }) {
  const t = useTranslate();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      role="dialog"
      aria-label={title}
      style={[styles.content, { paddingBottom: bottom + GUTTER }]}
    >
      <Stack row>
        <Stack gap={4} grow>
          {label && (
            <Text variant="label" tone="second">
              {label}
            </Text>
          )}
          <Text variant="sheetTitle">{title}</Text>
        </Stack>
        <IconButton icon={X} label={t('common.close')} onPress={onClose} />
      </Stack>
      <InputContext value={useServices().SheetTextInput}>{children}</InputContext>
    </View>
  );
}

/** Open for as long as it is mounted: `{moving && <Sheet title={…} onClose={…}>…</Sheet>}`. */
export function Sheet({ dark, ...props }) {
  const Theme = dark ? DarkTheme : Fragment;
  const sheet = useRef(null);
  const leaving = useRef(null);
  const navigation = useContext(NavigationContext);
  const { top } = useSafeAreaInsets();
  useModal(props.onClose);
  // A notification can lead away from the screen that the sheet belongs to.
  useEffect(() => navigation?.addListener('blur', props.onClose), [navigation, props.onClose]);

  useEffect(() => {
    const presented = sheet.current;
    leaving.current = null;
    presented.present();
    return () => {
      leaving.current = presented;
    };
  }, []);

  return (
    <BottomSheetModal
      ref={sheet}
      {...UNLABELLED}
      // A sheet that is sliding away must not close the one that follows it.
      onDismiss={() => !leaving.current && props.onClose()}
      // The library ignores a close that comes before the sheet is laid out, and raises it anyway.
      onChange={index => index >= 0 && leaving.current?.dismiss()}
      stackBehavior="push"
      topInset={top + GUTTER}
      animationConfigs={MOTION}
      keyboardBlurBehavior="restore"
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      backgroundStyle={dark && DARK_BACKGROUND}
      handleComponent={Handle}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <NavigationContext value={navigation}>
          <Theme>
            <Content {...props} />
          </Theme>
        </NavigationContext>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const useStyles = themedStyles(colors => ({
  background: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.card,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: 10,
    borderRadius: 2,
    backgroundColor: faded(colors.secondText, 0.4),
  },
  content: { gap: GUTTER, paddingHorizontal: GUTTER },
}));
