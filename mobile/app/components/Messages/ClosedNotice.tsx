import type {ConversationDetail} from '@village/contract/messages/conversation';

import {useMessageTexts} from '../../locales/messages';
import type {Action} from '../../ui/action';
import {Notice} from '../../ui/Notice';

interface Props {
  closedBy: NonNullable<ConversationDetail['closedBy']>;
  unblock: Action;
}

export function ClosedNotice({closedBy, unblock}: Props) {
  const t = useMessageTexts();
  return (
    <Notice
      icon="cancel"
      message={t(closedBy)}
      action={closedBy === 'ownBlock' ? unblock : undefined}
    />
  );
}
