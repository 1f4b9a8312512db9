import { Router } from 'express';
import { createStrava } from '../../server/providers/strava.js';

export const devStrava = ({ clock }) => ({
  settings: {},
  routes: Router(),
  createProvider: settings => createStrava(settings, clock),
});
