import { createPrivateKey, X509Certificate } from 'node:crypto';
import { attempt } from 'es-toolkit';
import * as z from 'zod';

export const text = z.string().trim().min(1);

export const count = z.coerce.number().int().nonnegative();

/** With real line breaks or, as hosts' dashboards need, with `\n` in their place. */
const pem = (name, read) =>
  text
    .overwrite(typed => typed.replaceAll('\\n', '\n'))
    .refine(lines => attempt(() => read(lines))[1], `not a ${name} in PEM form`);

export const privateKey = pem('private key', createPrivateKey);

export const certificate = pem('certificate', lines => new X509Certificate(lines));
