import { TodayScreen } from '../screens/today/TodayScreen.js';
import { LaterScreen } from './LaterScreens.js';

export const FIRST_SCREENS = {
  TodayTab: 'Today',
  PlanTab: 'Plan',
  ActivitiesTab: 'Activities',
  ProgressTab: 'Progress',
  ProfileTab: 'Profile',
};

const LATER_ROUTES = [
  'Account',
  'Activities',
  'Activity',
  'ActivityForm',
  'AddTest',
  'AddTuneUp',
  'Connections',
  'EditSchedule',
  'EditZones',
  'FileImport',
  'KnownNumbers',
  'Paywall',
  'Plan',
  'PlanChanges',
  'Plans',
  'Profile',
  'Progress',
  'Race',
  'RaceResult',
  'Record',
  'Session',
  'Settings',
  'ShareProgress',
  'TimeOff',
  'TuneUps',
  'Zones',
];

/** Every tab's stack knows every screen, so Back always returns to where the athlete came from. */
export const ROUTES = {
  Today: TodayScreen,
  ...Object.fromEntries(LATER_ROUTES.map(name => [name, LaterScreen])),
};
