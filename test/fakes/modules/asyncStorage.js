import { install } from './install.js';

export const storedItems = new Map();

install('RNAsyncStorage', {
  legacy_multiGet: async keys => keys.map(key => [key, storedItems.get(key) ?? null]),
  legacy_multiSet: async pairs => pairs.forEach(pair => storedItems.set(...pair)),
  legacy_multiRemove: async keys => keys.forEach(key => storedItems.delete(key)),
});
