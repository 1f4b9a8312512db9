import { LANGUAGES, UNITS } from '@tercet/core';
import { useSelector } from 'react-redux';
import { Languages, Ruler } from '../../components/ui/icons.js';
import { Group } from '../../components/ui/index.js';
import { useRun } from '../../hooks/useRun.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { selectUnits } from '../../store/device/selectors.js';
import { changeProfile, selectChosenLanguage } from '../../store/settings/index.js';
import { ChoiceRow } from './ChoiceRow.js';

export function DisplaySettings() {
  const t = useTranslate();
  const run = useRun();
  const systems = UNITS.map(value => ({
    value,
    title: t(`settings.${value}.title`),
    detail: t(`settings.${value}.detail`),
  }));
  const languages = [
    { value: null, title: t('settings.automatic.title'), detail: t('settings.automatic.detail') },
    ...LANGUAGES.map(value => ({ value, title: t('settings.languageName', { lng: value }) })),
  ];

  return (
    <Group label={t('settings.display')} hint={t('settings.displayHint')}>
      <ChoiceRow
        icon={Ruler}
        title={t('settings.units')}
        options={systems}
        value={useSelector(selectUnits)}
        onChange={units => run(changeProfile({ units }))}
      />
      <ChoiceRow
        icon={Languages}
        title={t('settings.language')}
        options={languages}
        value={useSelector(selectChosenLanguage)}
        onChange={locale => run(changeProfile({ locale }))}
      />
    </Group>
  );
}
