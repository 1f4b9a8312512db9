export const storeSettings = {};

export const createStores = (_settings, _clock) => ({});
