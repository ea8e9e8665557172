import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

/** The query cache is saved at most once a second, so a test that restarts offline waits for its data first. */
export async function waitForPersistedText(text: string): Promise<void> {
  await waitFor(async () => {
    const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(JSON.stringify(entries)).toContain(text);
  });
}
