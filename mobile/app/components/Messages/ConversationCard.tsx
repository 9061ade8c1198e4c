import type {Conversation} from '@village/contract/messages/conversation';

import {joinParts} from '../../common/format';
import {useFormat} from '../../common/useFormat';
import {useNow} from '../../common/useNow';
import {useVillage} from '../../common/useVillage';
import {useMessageTexts} from '../../locales/messages';
import {useGo} from '../../navigation/useGo';
import {Excerpt} from '../../ui/Excerpt';
import {Text} from '../../ui/Text';
import {Thumb} from '../../ui/Thumb';
import {ThumbCard} from '../../ui/ThumbCard';

export function ConversationCard({conversation}: {conversation: Conversation}) {
  const t = useMessageTexts();
  const go = useGo();
  const format = useFormat(useVillage().clock);
  const now = useNow();
  const {id, other, itemTitle, lastMessage, unread} = conversation;
  const text = lastMessage.body || t('hidden');

  return (
    <ThumbCard
      title={other.displayName}
      subtitle={joinParts(itemTitle, format.ago(lastMessage.createdAt, now))}
      thumb={<Thumb icon={unread ? 'message-badge' : 'message-text-outline'} />}
      trailingIcon="chevron-right"
      onPress={() => go.push('Conversation', {id})}>
      <Excerpt tone={unread ? 'title' : 'muted'}>
        {lastMessage.fromId === other.id ? text : t('you', {text})}
      </Excerpt>
      {unread > 0 && (
        <Text variant="label" tone="accent">
          {t('unread', {count: unread})}
        </Text>
      )}
    </ThumbCard>
  );
}
