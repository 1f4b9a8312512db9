import { routes as account } from '../screens/account/routes.js';
import { routes as activities } from '../screens/activities/routes.js';
import { routes as connections } from '../screens/connections/routes.js';
import { routes as plan } from '../screens/plan/routes.js';
import { routes as premium } from '../screens/premium/routes.js';
import { ProfileScreen } from '../screens/profile/ProfileScreen.js';
import { routes as progress } from '../screens/progress/routes.js';
import { routes as race } from '../screens/race/routes.js';
import { EditScheduleScreen } from '../screens/schedule/EditScheduleScreen.js';
import { routes as session } from '../screens/session/routes.js';
import { routes as settings } from '../screens/settings/routes.js';
import { TodayScreen } from '../screens/today/TodayScreen.js';
import { routes as zones } from '../screens/zones/routes.js';

/** Every tab's stack knows every screen, so Back always returns to where the athlete came from. */
export const ROUTES = {
  Today: TodayScreen,
  Profile: ProfileScreen,
  EditSchedule: EditScheduleScreen,
  ...account,
  ...activities,
  ...connections,
  ...plan,
  ...premium,
  ...progress,
  ...race,
  ...session,
  ...settings,
  ...zones,
};
