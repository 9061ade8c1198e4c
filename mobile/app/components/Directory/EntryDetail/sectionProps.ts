import type {Entry} from '@village/contract/directory/entry';

/** What each part of an entry's page is given. */
export interface SectionProps {
  entry: Entry;
}
