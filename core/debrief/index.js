export { debriefSession } from './debrief.js';
export { hardEffort } from './whole.js';
