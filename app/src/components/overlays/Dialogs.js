import { createContext, useContext, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useTranslate } from '../../hooks/useTranslate.js';
import { GUTTER, RADIUS, themedStyles, useIsTextLarge } from '../../theme/index.js';
import { Button } from '../ui/Button.js';
import { Stack } from '../ui/Stack.js';
import { Text } from '../ui/Text.js';
import { useModal } from './useModal.js';

const ConfirmContext = createContext(null);

/**
 * `await confirm({title, message, confirmLabel, danger?, cancelLabel?})` is true or false. With
 * `choices: [{label, value, variant?}]` it is the chosen value, or false. A `body` is drawn below the message.
 */
export const useConfirm = () => useContext(ConfirmContext);

function Dialog({ title, message, body, confirmLabel, cancelLabel, danger, choices, onAnswer }) {
  const t = useTranslate();
  const styles = useStyles();
  const margins = useIsTextLarge() && styles.slim;
  useModal(() => onAnswer(false));
  const answers = [
    ...(choices ?? [{ label: confirmLabel, value: true, variant: danger ? 'danger' : 'primary' }]),
    { label: cancelLabel ?? t('common.cancel'), value: false, variant: 'secondary' },
  ];
  return (
    <View role="alertdialog" aria-modal aria-label={title} style={[styles.scrim, margins]}>
      <ScrollView style={styles.dialog} contentContainerStyle={[styles.content, margins]}>
        <Stack gap={8}>
          <Text variant="section">{title}</Text>
          {message && <Text tone="second">{message}</Text>}
        </Stack>
        {body}
        <Stack gap={8}>
          {answers.map(({ label, value, variant }) => (
            <Button key={label} label={label} variant={variant} onPress={() => onAnswer(value)} />
          ))}
        </Stack>
      </ScrollView>
    </View>
  );
}

export function Dialogs({ children }) {
  const [question, setQuestion] = useState(null);
  const confirm = async options => {
    const answer = await new Promise(onAnswer => setQuestion({ ...options, onAnswer }));
    setQuestion(null);
    return answer;
  };
  return (
    <ConfirmContext value={confirm}>
      {children}
      {question && <Dialog {...question} />}
    </ConfirmContext>
  );
}

const useStyles = themedStyles(colors => ({
  scrim: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    paddingHorizontal: 24,
    paddingVertical: 64,
    backgroundColor: colors.scrim,
  },
  dialog: { flexGrow: 0, borderRadius: RADIUS.sheet, backgroundColor: colors.card },
  content: { gap: 20, padding: 24 },
  slim: { paddingHorizontal: GUTTER },
}));
