import type {CategoryId} from '@village/contract/directory/categories';
import type {Entry, EntryKind} from '@village/contract/directory/entry';
import type {Localised} from '@village/contract/language';

/** The fields of an entry that a file can fill. A blank cell gives none. */
export type Values = Partial<
  Pick<
    Entry,
    | 'kind'
    | 'category'
    | 'trade'
    | 'name'
    | 'description'
    | 'address'
    | 'lat'
    | 'lng'
    | 'phone'
    | 'email'
    | 'website'
    | 'socialLinks'
    | 'hours'
    | 'howToJoin'
    | 'yearlyFee'
    | 'rna'
    | 'active'
    | 'credit'
    | 'dissolved'
  >
>;

/** One row, read as an entry. */
export interface Candidate {
  index: number;
  /** It is the title of a part of the list. */
  isHeading: boolean;
  /** Empty when the row has none. */
  name: string;
  /** The identifiers that it carries, such as `osm:node/1`, surest first. */
  ids: string[];
  kind: EntryKind;
  /** The file or the operator says so; otherwise the kind is a guess. */
  kindIsStated: boolean;
  /** From its labels, or failing that from its name. */
  category: CategoryId;
  values: Values;
  /** Its first number that is not a mobile's. */
  landline?: string;
  /** It comes from the national register of associations. */
  isRegistered: boolean;
  /** The file lists it as dissolved or shut down. */
  closed: boolean;
  warnings: Localised[];
}
