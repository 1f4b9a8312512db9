import { Router } from 'express';
import { HttpError } from '../HttpError.js';

export const healthRoutes = ({ pool }) =>
  Router().get('/health', async (_request, response) => {
    await pool.query('SELECT 1').catch(cause => {
      throw new HttpError(503, 'database_unavailable', { cause });
    });
    response.json({ status: 'ok' });
  });
