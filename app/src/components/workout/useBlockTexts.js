import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { describeBlock } from '../../format/blockTexts.js';
import { useFormat } from '../../hooks/useFormat.js';
import { selectTargetContext } from '../../store/zones/index.js';

/** The function that describes each of a session's blocks in this athlete's zones and units. */
export function useBlockTexts(session) {
  const { t } = useTranslation();
  const format = useFormat();
  const context = useSelector(state => selectTargetContext(state, session));
  return block => describeBlock(block, context, { t, format });
}
