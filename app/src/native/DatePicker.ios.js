import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Keyboard, Modal, Pressable } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { Button, Stack, Text, Touchable } from '../components/ui/index.js';
import { useTranslate } from '../hooks/useTranslate.js';
import { selectLanguageTag } from '../store/device/selectors.js';
import { GUTTER, RADIUS, themedStyles, useColors } from '../theme/index.js';
import { pickedValue, pickerProps } from './pickerValues.js';

// Not our Sheet, whose drag would fight the picker's wheels.
function PickerModal({ label, field, onChange, onClose }) {
  const t = useTranslate();
  const styles = useStyles();
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  const languageTag = useSelector(selectLanguageTag);
  const [draft, setDraft] = useState(field.value);

  function save() {
    onClose();
    onChange(draft);
  }

  return (
    <Modal transparent animationType="fade" onRequestClose={onClose}>
      <Pressable accessible={false} onPress={onClose} style={styles.scrim} />
      <Stack style={[styles.card, { paddingBottom: bottom + GUTTER }]}>
        <Text variant="section" style={styles.inset}>
          {label}
        </Text>
        <DateTimePicker
          {...pickerProps({ ...field, value: draft })}
          display={field.mode === 'time' ? 'spinner' : 'inline'}
          // A named locale would override the phone's 24-hour switch.
          locale={field.mode === 'time' ? undefined : languageTag}
          accentColor={colors.accentText}
          themeVariant={colors.isDark ? 'dark' : 'light'}
          onValueChange={(_event, instant) => setDraft(pickedValue(field.mode, instant))}
          style={styles.picker}
        />
        <Stack row style={styles.inset}>
          <Button grow variant="secondary" label={t('common.cancel')} onPress={onClose} />
          <Button grow label={t('common.save')} onPress={save} />
        </Stack>
      </Stack>
    </Modal>
  );
}

export function DatePicker({ label, onChange, children, ...field }) {
  const [isOpen, setOpen] = useState(false);

  function open() {
    Keyboard.dismiss();
    setOpen(true);
  }

  return (
    <>
      <Touchable accessibilityHint={label} onPress={open}>
        {children}
      </Touchable>
      {isOpen && (
        <PickerModal
          label={label}
          field={field}
          onChange={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = themedStyles(colors => ({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  card: {
    marginTop: 'auto',
    paddingTop: 24,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.card,
  },
  inset: { paddingHorizontal: GUTTER },
  picker: { alignSelf: 'center' },
}));
