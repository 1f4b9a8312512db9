import { selectActivitiesBetween } from '../../app/src/store/activities/selectors.js';
import { changeWritten, recordsReducer } from '../../app/src/store/records/recordsSlice.js';

/** An invented source. `id` is `provider:name`, and `at` a UTC time of day. */
export function aSource(id, { at = '07:00:00', localDate = '2027-01-05', ...fields } = {}) {
  const [provider, externalId] = id.split(':');
  const durationS = fields.durationS ?? 3600;
  return {
    id,
    provider,
    externalId,
    sport: 'run',
    startAt: `${localDate}T${at}.000Z`,
    localDate,
    durationS,
    elapsedS: durationS,
    ...fields,
  };
}

export const aDetail = (id, fields) => ({ id, bests: {}, hasCurve: true, ...fields });

/** The store's state with `{kind: [records]}` put into it. */
export const stateWith = (put, before) => ({
  records: recordsReducer(before?.records, changeWritten({ put })),
});

export const selectActivities = state => selectActivitiesBetween(state, '0001-01-01', '9999-12-31');

/** The activities that the app shows for `{kind: [records]}`. */
export const activitiesOf = records => selectActivities(stateWith(records));

export const anActivity = (id, { bests, ...fields } = {}) =>
  activitiesOf({
    source: [aSource(id, fields)],
    sourceDetail: bests && [aDetail(id, { bests })],
  })[0];
