import { Router } from 'express';
import { createStores } from '../../server/providers/stores.js';

export const devStores = ({ clock }) => ({
  settings: {},
  routes: Router(),
  createProvider: settings => createStores(settings, clock),
});
