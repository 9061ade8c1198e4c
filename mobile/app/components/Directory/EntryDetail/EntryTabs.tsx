import {useState} from 'react';

import {useLanguage} from '../../../locales/useLanguage';
import {SegmentTabs} from '../../../ui/SegmentTabs';
import type {SectionProps} from './sectionProps';
import {ENTRY_TABS} from './tabList';

export function EntryTabs({entry}: SectionProps) {
  const language = useLanguage();
  const [chosenId, setChosenId] = useState<string>();
  const tabs = ENTRY_TABS.filter(tab => tab.isFor?.(entry) ?? true);
  const shown = tabs.find(tab => tab.id === chosenId) ?? tabs[0];

  return (
    shown && (
      <>
        {tabs.length > 1 && (
          <SegmentTabs
            options={tabs.map(tab => ({
              value: tab.id,
              label: tab.label[language],
            }))}
            value={shown.id}
            onChange={setChosenId}
          />
        )}
        <shown.Content entry={entry} />
      </>
    )
  );
}
