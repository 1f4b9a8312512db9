import { weakMapMemoize } from '@reduxjs/toolkit';

/** What a store last handed the phone. In its state, this would wake every screen's selectors. */
export const lastHanded = weakMapMemoize(_getState => ({ timeline: null, notifications: {} }));
