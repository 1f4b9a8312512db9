import { selectSessionsBetween } from '../../app/src/store/training/index.js';

export const selectSessions = state => selectSessionsBetween(state, '0001-01-01', '9999-12-31');
