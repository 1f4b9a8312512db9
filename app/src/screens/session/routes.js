import { SessionScreen } from './SessionScreen.js';

export const routes = { Session: SessionScreen };
