import { SESSIONS_PER_WEEK, WEEKDAYS } from '@tercet/core';
import { compact, sortBy, without } from 'es-toolkit';
import { useState } from 'react';
import { useFormat } from '../../hooks/useFormat.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { Plus } from '../ui/icons.js';
import { Group, Row, SportTile } from '../ui/index.js';
import { RegularSheet } from './RegularSheet.js';

export function RegularSessions({ goal, onChange }) {
  const t = useTranslate();
  const format = useFormat();
  const [open, setOpen] = useState(null);
  const regulars = goal.fixedSessions ?? [];

  function replaceWith(regular) {
    const all = compact([...without(regulars, open.regular), regular]);
    onChange({ fixedSessions: sortBy(all, [({ weekday }) => WEEKDAYS.indexOf(weekday)]) });
    setOpen(null);
  }
  return (
    <>
      <Group label={t('regulars.title')} hint={t('regulars.hint')}>
        {regulars.map((regular, index) => (
          <Row
            key={index}
            leading={<SportTile sport={regular.sport} />}
            title={regular.name}
            detail={[
              format.weekday(regular.weekday),
              format.duration(regular.durationS).text,
              t(`intensities.${regular.intensity}`),
            ].join(' · ')}
            onPress={() => setOpen({ regular })}
          />
        ))}
        {regulars.length < SESSIONS_PER_WEEK.max && (
          <Row
            icon={Plus}
            tone="accent"
            title={t('regulars.add')}
            chevron={false}
            onPress={() => setOpen({})}
          />
        )}
      </Group>
      {open && (
        <RegularSheet
          goal={goal}
          regular={open.regular}
          onSave={replaceWith}
          onClose={() => setOpen(null)}
        />
      )}
    </>
  );
}
