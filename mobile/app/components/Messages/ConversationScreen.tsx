import {ReadingScreen} from '../../common/ReadingScreen';
import {useMessageTexts} from '../../locales/messages';
import type {ScreenProps} from '../../navigation/feature';
import {usePages} from '../../services/api/usePages';
import {useRead} from '../../services/api/useRead';
import {MoreMenu} from '../../ui/MoreMenu';
import {Screen} from '../../ui/Screen';
import {useBlockItem} from '../Moderation/useBlockItem';
import {ClosedNotice} from './ClosedNotice';
import {Composer} from './Composer';
import {PostLink} from './PostLink';
import {Thread} from './Thread';
import {useMarkRead} from './useMarkRead';

export function ConversationScreen({id}: ScreenProps<'Conversation'>) {
  const t = useMessageTexts();
  const reading = useRead('GET /me/conversations/:id', {params: {id}});
  const messages = usePages('GET /me/conversations/:id/messages', {
    params: {id},
  });
  const conversation = reading.data;
  const blockItem = useBlockItem(conversation?.other.id ?? '');
  useMarkRead(id, conversation?.unread ?? 0, messages.data?.items[0]);

  if (!conversation) {
    return (
      <ReadingScreen
        reading={reading}
        title={t('title')}
        missing={t('missing')}>
        {() => null}
      </ReadingScreen>
    );
  }
  const {other, closedBy} = conversation;
  return (
    <Screen
      title={other.displayName}
      actions={<MoreMenu title={other.displayName} items={[blockItem]} />}
      header={<PostLink conversation={conversation} />}
      footer={
        closedBy ? (
          <ClosedNotice closedBy={closedBy} unblock={blockItem} />
        ) : (
          <Composer conversationId={id} />
        )
      }>
      <Thread conversation={conversation} reading={messages} />
    </Screen>
  );
}
