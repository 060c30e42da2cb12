import AsyncStorage from "@react-native-async-storage/async-storage";

const RETRY_MS = 5000;

/** Text kept on the phone by key. Changes are applied in order, and retried until they hold. */
export interface Documents {
  /** Null only when there is no such document; a failed read rejects. */
  read: (key: string) => Promise<string | null>;
  keys: () => Promise<readonly string[]>;
  write: (key: string, text: string) => void;
  /** Erases every document whose key starts with `prefix`. */
  erase: (prefix: string) => void;
  /** Gives up the changes to such documents that have not reached storage. */
  dropUnsaved: (prefix: string) => void;
  /** Resolves to whether every change so far has reached storage. */
  flush: () => Promise<boolean>;
  close: () => void;
}

async function eraseStored(prefix: string): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  const doomed = keys.filter((key) => key.startsWith(prefix));
  if (doomed.length > 0) await AsyncStorage.multiRemove(doomed);
}

export function openDocuments(
  onFlushed: (succeeded: boolean) => void,
): Documents {
  // Only the newest text of a key waits, so this is as long as the list of keys. Null erases.
  const waiting = new Map<string, string | null>();
  let lastFlush = Promise.resolve(true);
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let closed = false;

  async function applyWaiting(): Promise<boolean> {
    clearTimeout(retryTimer);
    let succeeded = true;
    for (const [key, text] of [...waiting]) {
      if (closed) return false;
      try {
        await (text === null
          ? eraseStored(key)
          : AsyncStorage.setItem(key, text));
        if (waiting.get(key) === text) waiting.delete(key);
      } catch {
        succeeded = false;
      }
    }
    if (closed) return false;
    if (!succeeded) retryTimer = setTimeout(() => void flush(), RETRY_MS);
    onFlushed(succeeded);
    return succeeded;
  }

  function flush(): Promise<boolean> {
    lastFlush = lastFlush.then(applyWaiting);
    return lastFlush;
  }

  function dropUnsaved(prefix: string): void {
    for (const key of waiting.keys()) {
      if (key.startsWith(prefix)) waiting.delete(key);
    }
  }

  return {
    flush,
    dropUnsaved,
    read: async (key) => {
      const unsaved = waiting.get(key);
      return unsaved === undefined ? AsyncStorage.getItem(key) : unsaved;
    },
    keys: () => flush().then(() => AsyncStorage.getAllKeys()),
    write: (key, text) => {
      waiting.set(key, text);
      void flush();
    },
    erase: (prefix) => {
      dropUnsaved(prefix);
      waiting.set(prefix, null);
      void flush();
    },
    close: () => {
      closed = true;
      clearTimeout(retryTimer);
    },
  };
}
