import { readTypedEntry } from '@tercet/core';
import dayjs from 'dayjs';
import { isEqual, omit } from 'es-toolkit';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { useErrorText } from '../../../hooks/useErrorText.js';
import { useFormat } from '../../../hooks/useFormat.js';
import { useHeldFormat } from '../../../hooks/useHeldFormat.js';
import { useServices } from '../../../hooks/useServices.js';
import { selectToday } from '../../../store/device/selectors.js';
import { blankFields, distanceFor, fieldsOf } from './typedFields.js';

/** A new entry, or the manual source `sourceId`. A fault shows once its field has been left. */
export function useEntryForm({ sourceId, sport }) {
  // It reads the clock each time that it is drawn.
  'use no memo';
  const format = useFormat();
  const errorText = useErrorText();
  const { clock } = useServices();
  const today = useSelector(selectToday);
  const source = useSelector(state => state.records.source[sourceId]);
  const detail = useSelector(state => state.records.sourceDetail[sourceId]);
  const [initial, setInitial] = useState(() =>
    source ? fieldsOf(source, detail, format) : blankFields(sport ?? 'run', today),
  );
  const [edits, setEdits] = useState({});
  const [checked, setChecked] = useState([]);

  const typed = { ...initial, ...edits };
  const hasInput = !isEqual(omit(typed, ['sport']), omit(initial, ['sport']));
  const wasLeftEmptyOvernight = !sourceId && !hasInput && initial.date !== today;
  if (wasLeftEmptyOvernight) setInitial({ ...initial, date: today });

  const typedFormat = useHeldFormat(typed.distanceM || typed.elevationM);
  const units = {
    distanceUnit: typedFormat.distanceUnit(typed.sport),
    elevationUnit: typedFormat.elevationUnit(),
  };
  // A start that was saved further east can lie ahead of this clock.
  const isStartKept = typed.date === initial.date && typed.time === initial.time;
  const timeNow = isStartKept ? typed.time : dayjs(clock.now()).format('HH:mm');
  const { entry, refusals } = readTypedEntry(typed, { today, timeNow, ...units });
  const set = field => value => setEdits(fields => ({ ...fields, [field]: value }));
  const errorOf = field => checked.includes(field) && refusals[field] && errorText(refusals[field]);

  function chooseSport(chosen) {
    const distance = {
      text: typed.distanceM,
      distanceM: entry.distanceM,
      unit: units.distanceUnit,
      isStored: Boolean(source),
    };
    setEdits({ ...edits, sport: chosen, distanceM: distanceFor(chosen, distance, typedFormat) });
  }

  return {
    ...units,
    chooseSport,
    source,
    typed,
    entry,
    set,
    errorOf,
    faultyFields: Object.keys(refusals).filter(field => checked.includes(field)),
    hasInput,
    textField: field => ({
      value: typed[field],
      error: errorOf(field),
      onChangeText: set(field),
      onBlur: () => typed[field] && setChecked(fields => [...fields, field]),
    }),
    /** Shows every fault, and says whether there was none. */
    check() {
      setChecked(Object.keys(typed));
      return Object.keys(refusals).length === 0;
    },
  };
}
