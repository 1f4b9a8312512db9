import { AddTuneUpScreen } from './AddTuneUpScreen.js';
import { RaceScreen } from './RaceScreen.js';
import { TuneUpsScreen } from './TuneUpsScreen.js';

export const routes = { Race: RaceScreen, TuneUps: TuneUpsScreen, AddTuneUp: AddTuneUpScreen };
