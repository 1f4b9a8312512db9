import AsyncStorage from '@react-native-async-storage/async-storage';
import { v4 as uuid } from 'uuid';

const KEY = 'healthConnect.storeId';

/** Tells this phone's workouts from those of the account's other phones. The store has no name. */
export async function readStoreId() {
  const known = await AsyncStorage.getItem(KEY);
  if (known) return known;
  const storeId = uuid();
  await AsyncStorage.setItem(KEY, storeId);
  return storeId;
}
