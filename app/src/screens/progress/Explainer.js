import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { GlossarySheet } from '../../components/GlossarySheet.js';
import { CircleQuestionMark } from '../../components/ui/icons.js';
import { Icon, Touchable } from '../../components/ui/index.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { TOUCH_SIZE, useColors } from '../../theme/index.js';

/** A "?" that opens a short explanation of each of a card's `terms`. */
export function Explainer({ title, terms }) {
  const t = useTranslate();
  const colors = useColors();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={t('progress.explain', { title })}
        style={styles.button}
        onPress={() => setIsOpen(true)}
      >
        <Icon of={CircleQuestionMark} size={20} color={colors.secondText} />
      </Touchable>
      {isOpen && (
        <GlossarySheet
          title={title}
          terms={terms.map(term => `progress.glossary.${term}`)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    margin: -10,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
