import AsyncStorage from '@react-native-async-storage/async-storage';

/** While a flag is set, AsyncStorage's Jest mock rejects that kind of operation. */
export const storageFaults = { rejectsReads: false, rejectsWrites: false };

/** Empties the mocked AsyncStorage, clears `storageFaults` and makes the mock obey them. */
export async function resetFaultyStorage(): Promise<void> {
  storageFaults.rejectsReads = false;
  storageFaults.rejectsWrites = false;
  jest.clearAllMocks();
  await AsyncStorage.clear();

  jest.mocked(AsyncStorage.getItem).mockImplementation(async key => {
    if (storageFaults.rejectsReads) {
      throw new Error(`read of key "${key}" rejected by the test`);
    }
    const [[, value]] = await AsyncStorage.multiGet([key]);
    return value;
  });
  jest.mocked(AsyncStorage.setItem).mockImplementation(async (key, value) => {
    if (storageFaults.rejectsWrites) {
      throw new Error(`write of key "${key}" rejected by the test`);
    }
    await AsyncStorage.multiSet([[key, value]]);
  });
}
