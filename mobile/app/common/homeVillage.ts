import {homeVillage} from '../config';
import {
  definePreference,
  readPreference,
  usePreference,
  writePreference,
} from './preferences';

const chosenHome = definePreference<string | null>('homeVillage', null);

/** Slugs of the other villages whose saved data is kept like the home's. */
export const followedVillages = definePreference<string[]>(
  'followedVillages',
  [],
);

/** False in an app that was built for one village. */
export const canChooseHome = homeVillage === null;

export function homeSlug(): string | null {
  return homeVillage ?? readPreference(chosenHome);
}

export function useHomeSlug(): string | null {
  const [chosen] = usePreference(chosenHome);
  return homeVillage ?? chosen;
}

export function chooseHome(slug: string): void {
  writePreference(chosenHome, slug);
}
