import { SettingsScreen } from './SettingsScreen.js';

export const routes = { Settings: SettingsScreen };
