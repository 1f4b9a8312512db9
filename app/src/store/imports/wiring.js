import { importsReducer } from './importsSlice.js';

export { importActivities as catchUp } from './importActivities.js';
export { watchImports as watch } from './watchImports.js';

export const reducers = { imports: importsReducer };
