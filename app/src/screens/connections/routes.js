import { ConnectionsScreen } from './ConnectionsScreen.js';

export const routes = { Connections: ConnectionsScreen };
