import type {Page} from '@village/contract/api';
import type {Post} from '@village/contract/posts/post';
import type {ReactElement, ReactNode} from 'react';

import {ReadingList} from '../../common/ReadingList';
import {useNoticeboardTexts} from '../../locales/noticeboard';
import {useUiTexts} from '../../locales/ui';
import type {Reading} from '../../services/api/reading';
import {ChipRow} from '../../ui/ChipRow';
import {EmptyState} from '../../ui/EmptyState';
import {usePostSearch} from './usePostSearch';

interface Props<Item extends Post> {
  type: Item['type'];
  reading: Reading<Page<Item>>;
  query: string;
  /** Absent while no chip narrows the list. */
  filter?: (post: Item) => boolean;
  chips: ReactNode;
  renderCard(post: Item): ReactElement;
}

export function PostList<Item extends Post>({
  reading,
  query,
  filter,
  chips,
  renderCard,
  ...props
}: Props<Item>) {
  const t = useNoticeboardTexts();
  const ui = useUiTexts();
  const type: Post['type'] = props.type;
  const {results, hasPosts} = usePostSearch(reading, query, filter);

  return (
    <ReadingList
      aboveFab
      reading={reading}
      items={results}
      renderItem={({item}) => renderCard(item)}
      header={<ChipRow label={t('filters')}>{chips}</ChipRow>}
      empty={
        hasPosts ? (
          <EmptyState
            icon="magnify"
            title={ui('noMatch')}
            message={t('noMatchHint')}
          />
        ) : (
          <EmptyState
            icon={type === 'lostfound' ? 'paw' : 'tag-outline'}
            title={t(`${type}Empty`)}
            message={t(`${type}Invite`)}
          />
        )
      }
    />
  );
}
