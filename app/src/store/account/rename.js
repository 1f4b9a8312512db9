import { write } from '../records/write.js';

export const rename = typedName => (dispatch, getState) => {
  const displayName = typedName.replace(/\s+/g, ' ').trim();
  const profile = { ...getState().records.profile.profile, id: 'profile', displayName };
  return dispatch(write({ put: { profile: [profile] } }));
};
