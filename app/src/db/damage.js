import { isPlainObject, mapValues } from 'es-toolkit';

// SQLite's words for SQLITE_CORRUPT and SQLITE_NOTADB.
const DAMAGED = /malformed|not a database/;

/** SQLite doesn't check the inside of a long text, so damage there shows as JSON that won't parse. */
export const isDamage = error =>
  error.name === 'SyntaxError' || DAMAGED.test((error.cause ?? error).message);

/** The same methods, which also call `onDamage` when they fail because the file is damaged. */
export const watchedForDamage = (methods, onDamage) =>
  mapValues(methods, method =>
    isPlainObject(method)
      ? watchedForDamage(method, onDamage)
      : (...parameters) =>
          method(...parameters).catch(error => {
            if (isDamage(error)) onDamage();
            throw error;
          }),
  );
