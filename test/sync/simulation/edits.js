import { range } from 'es-toolkit';
import {
  deleteActivity,
  removeSources,
  saveSources,
  selectActivities,
} from '../../../app/src/store/activities/index.js';
import { write } from '../../../app/src/store/records/write.js';
import { sampleRecord, sampleReplan } from '../../support/sampleRecords.js';

const FEW_IDS = ['1', '2', '3', '4'];

// Six such sessions fill a page, so a pull can be cut off in the middle of a re-plan.
const BALLAST = 'x'.repeat(170_000);

function replan({ stamp, dice }) {
  const ids = range(9).filter(n => n === 0 || dice.chance(0.8));
  const change = sampleReplan(stamp, ids.map(String));
  const ballast = dice.chance(0.15) ? BALLAST : '';
  for (const session of change.put.session)
    Object.assign(session, { stamp, of: ids.length, ballast });
  return write(change);
}

function importActivity({ id, person }) {
  const localDate = `2027-01-0${id}`;
  const fields = { id, name: person, localDate, startAt: `${localDate}T07:00:00.000Z` };
  return saveSources([
    {
      source: sampleRecord('source', fields),
      detail: sampleRecord('sourceDetail', { id }),
      curve: sampleRecord('sourceCurve', { id }),
    },
  ]);
}

const deleteNewestActivity = () => (dispatch, getState) => {
  const [activity] = selectActivities(getState());
  return activity && dispatch(deleteActivity(activity));
};

const put = (kind, fields) => write({ put: { [kind]: [sampleRecord(kind, fields)] } });

const EDITS = [
  replan,
  replan,
  importActivity,
  importActivity,
  deleteNewestActivity,
  ({ id }) => removeSources([id]),
  ({ stamp }) => put('profile', { displayName: stamp }),
  ({ id, stamp }) => put('mark', { id, stamp }),
  ({ id, stamp }) => put('test', { id, stamp }),
  ({ id }) => write({ remove: { test: [id] } }),
];

/** Something an athlete does, to so few records that the phones keep colliding. */
export const anyEdit = (dice, person) =>
  dice.oneOf(EDITS)({
    dice,
    person,
    id: dice.oneOf(FEW_IDS),
    stamp: `${person} ${dice.between(0, 1)}`,
  });
