import { Router } from 'express';

export const stravaRoutes = _deps => Router();

export async function revokeStrava(_deps, _userId) {}
