import { AccountScreen } from './AccountScreen.js';

export const routes = { Account: AccountScreen };
