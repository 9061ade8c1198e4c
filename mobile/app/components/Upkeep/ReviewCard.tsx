import {CATEGORIES, tradeLabel} from '@village/contract/directory/categories';
import type {EntryToReview} from '@village/contract/upkeep/gaps';

import {joinParts} from '../../common/format';
import {useUpkeepTexts} from '../../locales/upkeep';
import {useLanguage} from '../../locales/useLanguage';
import {useGo} from '../../navigation/useGo';
import {Thumb} from '../../ui/Thumb';
import {ThumbCard} from '../../ui/ThumbCard';

export function ReviewCard({entry, gaps}: EntryToReview) {
  const t = useUpkeepTexts();
  const language = useLanguage();
  const go = useGo();
  return (
    <ThumbCard
      title={entry.name}
      subtitle={tradeLabel(entry, language)}
      status={{text: joinParts(...gaps.map(gap => t(gap))), tone: 'accent'}}
      thumb={
        <Thumb icon={CATEGORIES[entry.category].icon} url={entry.logoUrl} />
      }
      trailingIcon="chevron-right"
      onPress={() => go.push('Entry', {id: entry.id})}
    />
  );
}
