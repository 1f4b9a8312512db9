import { checkTest, checkZoneBounds, Refusal, zoneKindOfTest } from '@tercet/core';
import { uniq } from 'es-toolkit';
import { v4 as uuid } from 'uuid';
import { selectToday } from '../device/selectors.js';
import { selectIsPremium } from '../premium/index.js';
import { writeUndoable } from '../records/write.js';

/** Saves one result or several, all or none. */
export const addTest =
  (result, { dropCustomZones } = {}) =>
  (dispatch, getState, { clock }) => {
    const createdAt = clock.now().toISOString();
    const test = [result].flat().map(each => ({ ...each, id: uuid(), createdAt }));
    test.forEach(each => checkTest(each, selectToday(getState())));
    const remove = dropCustomZones ? { customZones: uniq(test.map(zoneKindOfTest)) } : {};
    return dispatch(writeUndoable({ put: { test }, remove }));
  };

export const removeTest = id => writeUndoable({ remove: { test: [id] } });

export const saveCustomZones =
  (kind, bounds) =>
  (dispatch, getState, { clock }) => {
    if (!selectIsPremium(getState())) throw new Refusal('zonesNeedPremium');
    checkZoneBounds(kind, bounds);
    const zones = { id: kind, bounds, updatedAt: clock.now().toISOString() };
    return dispatch(writeUndoable({ put: { customZones: [zones] } }));
  };

export const resetCustomZones = kind => writeUndoable({ remove: { customZones: [kind] } });

export const declineOffer = offer => (dispatch, getState) => {
  const declined = { id: offer.test.type, date: selectToday(getState()), threshold: offer.to };
  return dispatch(writeUndoable({ put: { declinedOffer: [declined] } }));
};
