import type {Page} from '@village/contract/api';
import {
  NUMBER_GROUPS,
  type ImportantNumber,
} from '@village/contract/numbers/number';
import {labelOfId} from '@village/contract/text/labels';
import type {ReactNode} from 'react';

import {ReadingList} from '../../common/ReadingList';
import {useLanguage} from '../../locales/useLanguage';
import type {Reading} from '../../services/api/reading';
import {Section} from '../../ui/Section';
import {byGroup} from './groups';

interface Props {
  reading: Reading<Page<ImportantNumber>>;
  empty: ReactNode;
  footer?: ReactNode;
  aboveFab?: boolean;
  children(
    number: ImportantNumber,
    index: number,
    group: ImportantNumber[],
  ): ReactNode;
}

export function NumberGroups({children, ...list}: Props) {
  const language = useLanguage();
  return (
    <ReadingList
      {...list}
      items={byGroup(list.reading.data?.items)}
      renderItem={({item}) => (
        <Section title={labelOfId(NUMBER_GROUPS, item.id, language)}>
          {item.numbers.map(children)}
        </Section>
      )}
    />
  );
}
