import { Router } from 'express';

export const billingRoutes = _deps => Router();

export const storeNotificationRoutes = _deps => Router();
