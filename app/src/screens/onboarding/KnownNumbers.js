import { omit } from 'es-toolkit';
import { useState } from 'react';
import { Hash } from '../../components/ui/icons.js';
import { Disclosure, Text } from '../../components/ui/index.js';
import { KnownNumberFields } from '../../components/zones/KnownNumberFields.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { zoneSetsToAskAbout } from './goalOfAnswers.js';

export function KnownNumbers({ given, answers, goal, format, numberRefusals, onChange }) {
  const t = useTranslate();
  const [typingIn, setTypingIn] = useState(null);
  const names = zoneSetsToAskAbout(goal);
  const refusals = omit(numberRefusals, [typingIn]);
  const isFromHistory = names.some(
    name => answers.usedHabits?.thresholds[name] && answers.numbers[name],
  );
  if (names.length === 0) return null;

  function type(name, text) {
    setTypingIn(name);
    onChange({ numbers: { ...given.numbers, [name]: text } });
  }
  return (
    <Disclosure
      icon={Hash}
      title={t('zones.known.title')}
      detail={t('zones.known.detail')}
      demandsAttention={isFromHistory || Object.keys(refusals).length > 0}
    >
      <Text tone="second">
        {isFromHistory ? t('history.likelyNumbers') : t('goal.numbersHint')}
      </Text>
      <KnownNumberFields
        names={names}
        format={format}
        texts={answers.numbers}
        refusals={refusals}
        onChange={type}
        onBlur={() => setTypingIn(null)}
      />
    </Disclosure>
  );
}
