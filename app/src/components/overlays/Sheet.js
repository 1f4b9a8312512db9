import { NavigationContext } from '@react-navigation/native';
import { Fragment, useContext, useEffect, useId, useLayoutEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../../hooks/useServices.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { DarkTheme, GUTTER } from '../../theme/index.js';
import { IconButton } from '../ui/IconButton.js';
import { X } from '../ui/icons.js';
import { Stack } from '../ui/Stack.js';
import { Text } from '../ui/Text.js';
import { InputContext } from '../ui/TextField.js';
import { SetSheetContext } from './Sheets.js';
import { useModal } from './useModal.js';

function Content({ title, label, onClose, children }) {
  const t = useTranslate();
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

/**
 * Open for as long as it is mounted: `{moving && <Sheet title={…} onClose={…}>…</Sheet>}`. One
 * sheet can follow another, but not stand inside it.
 */
export function Sheet({ dark, ...props }) {
  const Theme = dark ? DarkTheme : Fragment;
  const id = useId();
  const setSheet = useContext(SetSheetContext);
  const navigation = useContext(NavigationContext);
  const { onClose } = props;
  const content = (
    <NavigationContext key={id} value={navigation}>
      <Theme>
        <Content {...props} />
      </Theme>
    </NavigationContext>
  );

  useLayoutEffect(() => setSheet({ id, content, dark, onClose, stage: 'open' }));
  useLayoutEffect(
    () => () => setSheet(last => (last.id === id ? { ...last, stage: 'leaving' } : last)),
    [setSheet, id],
  );
  useModal(onClose);
  // A notification can lead away from the screen that the sheet belongs to.
  useEffect(() => navigation?.addListener('blur', onClose), [navigation, onClose]);
  return null;
}

const styles = StyleSheet.create({
  content: { gap: GUTTER, paddingHorizontal: GUTTER },
});
