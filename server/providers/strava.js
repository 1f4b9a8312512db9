export const stravaSettings = {};

export const createStrava = (_settings, _clock) => ({});
