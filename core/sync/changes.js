// A change is `{put: {kind: [records]}, remove: {kind: [ids]}, replan: planId}`, each part optional.
// The phone writes it, its outbox carries it, and the server applies it whole.
import { mapValues } from 'es-toolkit';
import * as z from 'zod';
import { id } from '../model/fields.js';
import { RECORD_KINDS, recordSchemas } from '../model/index.js';

/** The records that belong to a plan: a re-plan replaces all of them, and they go with it. */
export const PLAN_PART_KINDS = ['phase', 'session'];

export const changeSchema = z
  .object({
    put: z.strictObject(mapValues(recordSchemas, schema => z.array(schema).optional())).optional(),
    remove: z.partialRecord(z.enum(RECORD_KINDS), z.array(id)).optional(),
    replan: id.optional(),
  })
  .refine(({ put, replan }) => !replan || put?.plan?.some(plan => plan.id === replan), {
    path: ['replan'],
    message: 'A re-plan must hold its plan',
  });
