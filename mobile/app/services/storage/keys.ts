import AsyncStorage from '@react-native-async-storage/async-storage';

/** Raise it, with a migration, when the shape of anything stored changes. */
const FORMAT = 'v1';

type Shelf = 'preference' | 'reply' | 'part';

export function keyOn(shelf: Shelf, name: string): string {
  return `${FORMAT}/${shelf}/${name}`;
}

/** Every value of a shelf, by name. */
export async function readShelf<Value>(
  shelf: Shelf,
): Promise<[name: string, value: Value][]> {
  const prefix = keyOn(shelf, '');
  const keys = (await AsyncStorage.getAllKeys()).filter(key =>
    key.startsWith(prefix),
  );
  const pairs = keys.length > 0 ? await AsyncStorage.multiGet(keys) : [];
  return pairs.flatMap(([key, json]): [string, Value][] =>
    json ? [[key.slice(prefix.length), JSON.parse(json)]] : [],
  );
}
