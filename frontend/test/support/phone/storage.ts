/** The phone's storage, which outlives a killed app. */
export const storage = {
  items: new Map<string, string>(),
  keychain: new Map<string, string>(),
  failsReads: false,
  failsWrites: false,
  reset() {
    storage.items.clear();
    storage.keychain.clear();
    Object.assign(storage, { failsReads: false, failsWrites: false });
  },
};

function check(fails) {
  if (fails) throw new Error("The phone's storage failed");
}

export const asyncStorage = {
  async getItem(key) {
    check(storage.failsReads);
    return storage.items.get(key) ?? null;
  },
  async getAllKeys() {
    check(storage.failsReads);
    return [...storage.items.keys()];
  },
  async setItem(key, value) {
    check(storage.failsWrites);
    storage.items.set(key, value);
  },
  async multiRemove(keys) {
    check(storage.failsWrites);
    for (const key of keys) storage.items.delete(key);
  },
};

export const secureStore = {
  getItemAsync: async (key) => storage.keychain.get(key) ?? null,
  setItemAsync: async (key, value) => void storage.keychain.set(key, value),
  deleteItemAsync: async (key) => void storage.keychain.delete(key),
};
