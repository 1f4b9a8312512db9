import { listOf } from './table.js';

/** `selectAll('test')` selects a kind as a list that keeps its identity until the kind changes. */
export const selectAll = kind => state => listOf(state.records[kind]);

/** False for a moment after launch, while the store holds only what Today shows. */
export const selectHasAllRecords = state => state.hasAllRecords;
