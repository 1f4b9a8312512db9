import { AddTestScreen } from './AddTestScreen.js';
import { EditZonesScreen } from './EditZonesScreen.js';
import { ZonesScreen } from './ZonesScreen.js';

export const routes = { Zones: ZonesScreen, AddTest: AddTestScreen, EditZones: EditZonesScreen };
