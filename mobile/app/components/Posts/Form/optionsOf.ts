import type {Language, Localised} from '@village/contract/language';

import type {Option} from '../../../ui/fields/option';
import type {IconName} from '../../../ui/Icon';

/** A field's options for some keys of a table of labels. */
export function optionsOf<Key extends string>(
  table: Record<Key, {label: Localised; icon: IconName}>,
  keys: readonly Key[],
  language: Language,
): Option<Key>[] {
  return keys.map(value => ({
    value,
    label: table[value].label[language],
    icon: table[value].icon,
  }));
}
