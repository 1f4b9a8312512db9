import { zoneKindOfTest } from '@tercet/core';
import { useStore } from 'react-redux';
import { useRun } from '../../hooks/useRun.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { addTest, selectZoneSets } from '../../store/zones/index.js';
import { useConfirm } from '../ui/index.js';

/** Saves results and resolves to whether it did. Zones set by hand give way only if asked to. */
export function useSaveTest() {
  const t = useTranslate();
  const run = useRun();
  const confirm = useConfirm();
  const store = useStore();

  const askAboutOwnZones = () =>
    confirm({
      title: t('zones.replace.title'),
      message: t('zones.replace.message'),
      choices: [
        { label: t('zones.replace.useTest'), value: { dropCustomZones: true } },
        { label: t('zones.replace.keepMine'), value: {}, variant: 'secondary' },
      ],
    });

  return async function saveTest(...results) {
    const zones = selectZoneSets(store.getState());
    const custom = results.some(result => zones[zoneKindOfTest(result)].custom);
    const options = custom ? await askAboutOwnZones() : {};
    const saved = results[0].known ? t('zones.known.saved') : t('zones.testSaved');
    return options && (await run(addTest(results, options), saved)).ok;
  };
}
