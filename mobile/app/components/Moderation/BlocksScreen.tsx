import {useModerationTexts} from '../../locales/moderation';
import {useRead} from '../../services/api/useRead';
import {useWrite} from '../../services/api/useWrite';
import {EmptyState} from '../../ui/EmptyState';
import {Screen} from '../../ui/Screen';
import {PeopleList} from './PeopleList';

export function BlocksScreen() {
  const t = useModerationTexts();
  const reading = useRead('GET /me/blocks');
  const unblock = useWrite('DELETE /me/blocks/:userId');

  return (
    <Screen title={t('blocks')}>
      <PeopleList
        reading={reading}
        empty={
          <EmptyState
            icon="account-cancel-outline"
            title={t('noBlock')}
            message={t('noBlockHint')}
          />
        }
        releaseLabel={t('unblock')}
        disabled={unblock.disabled}
        onRelease={userId => unblock.send({params: {userId}})}
      />
    </Screen>
  );
}
