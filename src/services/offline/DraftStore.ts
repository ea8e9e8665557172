import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { getStorageKeys } from './storageKeys';

/** One user's unsent input. Reads are synchronous; each draft is persisted under a key of its own. */
export class DraftStore {
  readonly state: StoreApi<Record<string, unknown>>;

  private constructor(
    private readonly keyPrefix: string,
    drafts: Record<string, unknown>,
  ) {
    this.state = createStore(() => drafts);
  }

  static async open(userId: string): Promise<DraftStore> {
    const { draftPrefix } = getStorageKeys(userId);
    const storageKeys = (await AsyncStorage.getAllKeys()).filter((key) =>
      key.startsWith(draftPrefix),
    );
    const entries = storageKeys.length > 0 ? await AsyncStorage.multiGet(storageKeys) : [];
    const drafts = entries.map(([key, json]) => [
      key.slice(draftPrefix.length),
      JSON.parse(json ?? 'null'),
    ]);
    return new DraftStore(draftPrefix, Object.fromEntries(drafts));
  }

  get<Value>(key: string): Value | undefined {
    return this.state.getState()[key] as Value | undefined;
  }

  save(key: string, value: unknown): Promise<void> {
    // Parsing the JSON again detaches the draft from objects that a form goes on mutating.
    const json = JSON.stringify(value);
    this.state.setState({ [key]: JSON.parse(json) });
    return AsyncStorage.setItem(this.keyPrefix + key, json);
  }

  remove(key: string): Promise<void> {
    const { [key]: removed, ...remaining } = this.state.getState();
    this.state.setState(remaining, true);
    return AsyncStorage.removeItem(this.keyPrefix + key);
  }
}
