import {ReadingList} from '../../common/ReadingList';
import {useMessageTexts} from '../../locales/messages';
import type {ScreenProps} from '../../navigation/feature';
import {useGo} from '../../navigation/useGo';
import {usePages} from '../../services/api/usePages';
import {EmptyState} from '../../ui/EmptyState';
import {Screen} from '../../ui/Screen';
import {ConversationCard} from './ConversationCard';

export function InboxScreen({itemId}: ScreenProps<'Inbox'>) {
  const t = useMessageTexts();
  const go = useGo();
  const reading = usePages('GET /me/conversations', {query: {itemId}});

  return (
    <Screen title={t('title')}>
      <ReadingList
        reading={reading}
        items={reading.data?.items}
        renderItem={({item}) => <ConversationCard conversation={item} />}
        empty={
          <EmptyState
            icon="message-text-outline"
            title={t('empty')}
            message={t('emptyHint')}
            action={{label: t('browse'), onPress: () => go.tab('Noticeboard')}}
          />
        }
      />
    </Screen>
  );
}
