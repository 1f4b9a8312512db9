import { createPrivateKey } from 'node:crypto';
import { attempt } from 'es-toolkit';
import * as z from 'zod';

export const text = z.string().trim().min(1);

export const count = z.coerce.number().int().nonnegative();

/** A PEM key, with real line breaks or, as hosts' dashboards need, with `\n` in their place. */
export const privateKey = text
  .overwrite(pem => pem.replaceAll('\\n', '\n'))
  .refine(pem => attempt(() => createPrivateKey(pem))[1], 'not a private key in PEM form');
