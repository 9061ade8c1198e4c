import {useDeferredValue} from 'react';

import {useUser} from '../../auth/useUser';
import {WriteFab} from '../../common/WriteFab';
import {useNoticeboardTexts} from '../../locales/noticeboard';
import {usePostTexts} from '../../locales/posts';
import {useUiTexts} from '../../locales/ui';
import type {TabProps} from '../../navigation/feature';
import {useGo} from '../../navigation/useGo';
import {useIsCramped} from '../../styles/useIsCramped';
import {Button} from '../../ui/Button';
import {Screen} from '../../ui/Screen';
import {SearchField} from '../../ui/SearchField';
import {SegmentTabs} from '../../ui/SegmentTabs';
import {AdList} from '../Classifieds/AdList';
import {ReportList} from '../LostFound/ReportList';
import {useStartPost} from '../Posts/useStartPost';
import {useSection} from './useSection';

const TYPES = ['lostfound', 'classified'] as const;

export function NoticeboardScreen(params: TabProps<'Noticeboard'>) {
  const t = useNoticeboardTexts();
  const posts = usePostTexts();
  const ui = useUiTexts();
  const go = useGo();
  const user = useUser();
  const isCramped = useIsCramped();
  const {type, query, arrival, show, search} = useSection(params);
  const settledQuery = useDeferredValue(query);
  const startPost = useStartPost(type);
  const List = type === 'lostfound' ? ReportList : AdList;

  return (
    <Screen
      title={t('title')}
      actions={
        user &&
        !isCramped && (
          <Button
            compact
            variant="text"
            label={posts('myPosts')}
            onPress={() => go.push('MyPosts')}
          />
        )
      }
      header={
        <>
          <SegmentTabs
            options={TYPES.map(value => ({value, label: t(value)}))}
            value={type}
            onChange={show}
          />
          <SearchField
            label={ui('search')}
            placeholder={t(`${type}Search`)}
            value={query}
            onChangeText={search}
          />
        </>
      }
      fab={<WriteFab label={t(`${type}Add`)} onPress={startPost} />}>
      <List key={arrival} query={settledQuery} />
    </Screen>
  );
}
