import AsyncStorage from '@react-native-async-storage/async-storage';

/** Removes everything on the device that belongs to a deleted account, unsent entries included. */
export async function removeUserData(userId: string): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.split('/').includes(userId)));
}
