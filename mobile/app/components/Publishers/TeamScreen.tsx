import type {TeamQuery} from '@village/contract/publishers/publisher';

import {ReadingScreen} from '../../common/ReadingScreen';
import {usePublisherTexts} from '../../locales/publishers';
import {useRead} from '../../services/api/useRead';
import {RowGroup} from '../../ui/RowGroup';
import {Text} from '../../ui/Text';
import {Invitations} from './Invitations';
import {MemberRow} from './MemberRow';

/** An entry's publishers or, with no entry, the village's operators. */
export function TeamScreen({entryId}: TeamQuery) {
  const t = usePublisherTexts();
  const reading = useRead('GET /villages/:slug/team', {query: {entryId}});

  return (
    <ReadingScreen
      reading={reading}
      title={t(entryId ? 'publishers' : 'operators')}
      ground="backdrop">
      {({members, invitations}) => (
        <>
          <Text variant="secondary">
            {t(entryId ? 'publishersHint' : 'operatorsHint')}
          </Text>
          <RowGroup>
            {members.map(member => (
              <MemberRow key={member.id} member={member} entryId={entryId} />
            ))}
          </RowGroup>
          <Invitations pending={invitations} entryId={entryId} />
        </>
      )}
    </ReadingScreen>
  );
}
