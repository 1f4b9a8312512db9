import { useSyncExternalStore } from 'react';

export const useRemembered = value => useSyncExternalStore(value.subscribe, value.get);
