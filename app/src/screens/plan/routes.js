import { PlanChangesScreen } from './PlanChangesScreen.js';
import { PlanScreen } from './PlanScreen.js';
import { TimeOffScreen } from './TimeOffScreen.js';

export const routes = { Plan: PlanScreen, PlanChanges: PlanChangesScreen, TimeOff: TimeOffScreen };
