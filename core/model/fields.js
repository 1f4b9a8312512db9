import * as z from 'zod';

export const id = z.string().min(1).max(300);
export const date = z.iso.date();
export const instant = z.iso.datetime();
export const weekday = z.int().min(0).max(6);
export const seconds = z.int().nonnegative();
export const name = z.string().max(200);

/** Loose, so that fields written by a newer app survive an older app or server. */
export const record = shape => z.looseObject({ id, ...shape });
