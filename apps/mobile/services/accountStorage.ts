import AsyncStorage from '@react-native-async-storage/async-storage';
import { ACCOUNT_PREFIX, currentSession } from './session';

export interface TextStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

// Android cannot read back a value over 2 MB; a character takes up to 3 bytes.
const PART_LENGTH = 500_000;

function split(text: string): string[] {
  const parts: string[] = [];
  for (let start = 0; start < text.length;) {
    let end = start + PART_LENGTH;
    const cutsSurrogatePair = (text.codePointAt(end - 1) ?? 0) > 0xffff;
    if (cutsSurrogatePair) end -= 1;
    parts.push(text.slice(start, end));
    start = end;
  }
  return parts;
}

/**
 * Storage for one account (null: nobody is signed in), wiped at sign-out.
 * A write that arrives after its account has left is dropped.
 */
export function accountStorage(uid: string | null): TextStorage {
  const prefix = uid ? `${ACCOUNT_PREFIX}${uid}.` : 'trayecto.guest.';
  const partKey = (key: string, index: number): string =>
    `${prefix}${key}.${index}`;

  async function storedParts(key: string): Promise<string[]> {
    const count = Number(await AsyncStorage.getItem(prefix + key));
    return Array.from({ length: count }, (_, index) => partKey(key, index));
  }

  return {
    async getItem(key) {
      const keys = await storedParts(key);
      if (keys.length === 0) return null;
      const parts = await AsyncStorage.multiGet(keys);
      return parts.map(([, part]) => part).join('');
    },
    async setItem(key, value) {
      const parts = split(value);
      const leftOver = (await storedParts(key)).slice(parts.length);
      if ((currentSession()?.uid ?? null) !== uid) return;
      await AsyncStorage.multiSet([
        [prefix + key, String(parts.length)],
        ...parts.map((part, index): [string, string] => [
          partKey(key, index),
          part,
        ]),
      ]);
      if (leftOver.length > 0) await AsyncStorage.multiRemove(leftOver);
    },
    async removeItem(key) {
      await AsyncStorage.multiRemove([
        prefix + key,
        ...(await storedParts(key)),
      ]);
    },
  };
}
