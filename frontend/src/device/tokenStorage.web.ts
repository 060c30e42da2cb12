import AsyncStorage from "@react-native-async-storage/async-storage";
import type { TokenStorage } from "./tokenStorage";

const KEY = "gym-check/token";

/** Browsers have no keychain, so the token sits in the origin's own storage. */
export const tokenStorage: TokenStorage = {
  read: () => AsyncStorage.getItem(KEY),
  write: (value) => AsyncStorage.setItem(KEY, value),
  clear: () => AsyncStorage.removeItem(KEY),
};
