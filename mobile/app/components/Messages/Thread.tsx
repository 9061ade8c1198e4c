import type {Page} from '@village/contract/api';
import type {
  Conversation,
  Message,
} from '@village/contract/messages/conversation';
import {useState} from 'react';

import {ReadingList} from '../../common/ReadingList';
import type {Reading} from '../../services/api/reading';
import {ReportSheet} from '../Moderation/ReportSheet';
import {Advice} from './Advice';
import {Bubble} from './Bubble';

interface Props {
  conversation: Conversation;
  reading: Reading<Page<Message>>;
}

/** Upside down, so that it opens on the latest message and pages towards the first. */
export function Thread({conversation, reading}: Props) {
  const [reportedId, setReportedId] = useState<string | null>(null);
  const {other, village, itemType} = conversation;
  const messages = reading.data?.items;

  return (
    <>
      <ReadingList
        inverted
        reading={reading}
        items={messages}
        refreshControl={undefined}
        topKey={messages?.find(one => one.fromId !== other.id)?.id}
        renderItem={({item}) => (
          <Bubble
            message={item}
            isOwn={item.fromId !== other.id}
            onReport={() => setReportedId(item.id)}
          />
        )}
        empty={null}
        footer={<Advice type={itemType} />}
      />
      {reportedId && (
        <ReportSheet
          village={village}
          itemType="message"
          itemId={reportedId}
          onClose={() => setReportedId(null)}
        />
      )}
    </>
  );
}
