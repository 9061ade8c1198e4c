import {ReadingList} from '../../common/ReadingList';
import {usePostTexts} from '../../locales/posts';
import {useGo} from '../../navigation/useGo';
import {usePages} from '../../services/api/usePages';
import {EmptyState} from '../../ui/EmptyState';
import {Screen} from '../../ui/Screen';
import {MyPostCard} from './MyPostCard';

export function MyPostsScreen() {
  const t = usePostTexts();
  const go = useGo();
  const reading = usePages('GET /me/posts');
  return (
    <Screen title={t('myPosts')}>
      <ReadingList
        reading={reading}
        items={reading.data?.items}
        renderItem={({item}) => <MyPostCard post={item} />}
        empty={
          <EmptyState
            icon="clipboard-text-outline"
            title={t('noneOfMine')}
            message={t('mineHint')}
            action={{
              label: t('openNoticeboard'),
              onPress: () => go.tab('Noticeboard'),
            }}
          />
        }
      />
    </Screen>
  );
}
