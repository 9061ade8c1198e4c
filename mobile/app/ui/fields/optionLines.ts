import {fold, wordsOf} from '@village/contract/text/fold';

import type {Option} from './option';

/** The options that hold every searched word, each group under its heading (a string). */
export function optionLines<Value>(
  options: readonly Option<Value>[],
  search: string,
): (string | Option<Value>)[] {
  const words = wordsOf(search);
  const groups = new Map<string, Option<Value>[]>([['', []]]);
  for (const option of options) {
    const {label, description = '', group = '', keywords = ''} = option;
    const text = fold(`${label} ${description} ${group} ${keywords}`);
    if (words.every(word => text.includes(word))) {
      const members = groups.get(group) ?? [];
      members.push(option);
      groups.set(group, members);
    }
  }
  return [...groups].flatMap(([group, members]) =>
    group ? [group, ...members] : members,
  );
}
