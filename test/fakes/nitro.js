import { Platform } from 'react-native';
import { createNativeStore } from '../billing/nativeStore.js';

/** react-native-nitro-modules, holding a store in which nothing has been bought. */
export const NitroModules = { createHybridObject: () => createNativeStore(Platform.OS, {}).module };
