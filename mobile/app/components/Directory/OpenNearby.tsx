import type {Entry} from '@village/contract/directory/entry';

import {useDirectoryTexts} from '../../locales/directory';
import {Section} from '../../ui/Section';
import {EntryCard} from './EntryCard';

export function OpenNearby({entries}: {entries: Entry[]}) {
  const t = useDirectoryTexts();
  return (
    <Section title={t('openNearby')}>
      {entries.map(entry => (
        <EntryCard key={entry.id} entry={entry} />
      ))}
    </Section>
  );
}
