import { View } from 'react-native';
import { debriefSentence } from '../../format/debriefSentence.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { Notice } from '../ui/index.js';

const TONES = { right: 'success', open: 'accent', off: 'warning', wrong: 'danger' };

/** How a recorded session went, in one sentence. Until the debrief is there it only says "done". */
export function Verdict({ session, debrief }) {
  const t = useTranslate();
  const format = useFormat();
  if (!session.activityId) return null;
  const done = t('training.actions.doneIn', { duration: format.duration(session.doneS).text });
  return (
    <View testID="verdict">
      <Notice
        tone={TONES[debrief?.grade]}
        title={done}
        message={debrief ? debriefSentence(session, debrief, { t, format }) : ' '}
      />
    </View>
  );
}
