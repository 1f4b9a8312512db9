import * as debrief from './debrief/wiring.js';
import * as imports from './imports/wiring.js';
import * as live from './live/wiring.js';
import * as premium from './premium/wiring.js';
import * as recovery from './recovery/wiring.js';
import * as reminders from './reminders/wiring.js';
import * as sync from './sync/wiring.js';
import * as training from './training/wiring.js';

/**
 * A feature's wiring may export `reducers`; `watch`, a thunk that starts listening and returns the
 * function that stops it; and `catchUp`, a thunk for its share of the work that falls due over time.
 * They catch up in this order, since each builds on what the one before brought in. A day that
 * has ended is stored before any news can change it, and the morning's offers wait for no network.
 */
export const FEATURES = [training, recovery, debrief, sync, premium, imports, live, reminders];
