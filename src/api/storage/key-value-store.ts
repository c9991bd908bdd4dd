import AsyncStorage from '@react-native-async-storage/async-storage';

export type StoreEntry = [key: string, value: string];

export type KeyValueStore = {
  readAll(): Promise<StoreEntry[]>;
  write(entries: StoreEntry[]): Promise<void>;
  remove(keys: string[]): Promise<void>;
  clear(): Promise<void>;
};

/** Returns the part of AsyncStorage that belongs to one account and one `namespace`. */
export function createAccountStore(
  accountId: string,
  namespace: 'cache' | 'outbox',
): KeyValueStore {
  const prefix = `account/${accountId}/${namespace}/`;

  async function getKeys(): Promise<string[]> {
    const storageKeys = await AsyncStorage.getAllKeys();

    return storageKeys
      .filter((key) => key.startsWith(prefix))
      .map((key) => key.slice(prefix.length));
  }

  async function readAll(): Promise<StoreEntry[]> {
    const keys = await getKeys();
    const pairs = await AsyncStorage.multiGet(keys.map((key) => prefix + key));

    return pairs.flatMap(([key, value]): StoreEntry[] =>
      value === null ? [] : [[key.slice(prefix.length), value]],
    );
  }

  // multiSet and multiRemove reject an empty list.
  async function writeEntries(entries: StoreEntry[]): Promise<void> {
    if (entries.length > 0) {
      await AsyncStorage.multiSet(entries.map(([key, value]) => [prefix + key, value]));
    }
  }

  async function removeEntries(keys: string[]): Promise<void> {
    if (keys.length > 0) {
      await AsyncStorage.multiRemove(keys.map((key) => prefix + key));
    }
  }

  return {
    readAll,
    write: writeEntries,
    remove: removeEntries,
    clear: async () => removeEntries(await getKeys()),
  };
}
