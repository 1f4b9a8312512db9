import { PaywallScreen } from './PaywallScreen.js';
import { PlansScreen } from './PlansScreen.js';

export const routes = { Paywall: PaywallScreen, Plans: PlansScreen };
