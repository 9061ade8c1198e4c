import {useModerationTexts} from '../../locales/moderation';
import {useRead} from '../../services/api/useRead';
import {useWrite} from '../../services/api/useWrite';
import {EmptyState} from '../../ui/EmptyState';
import {Screen} from '../../ui/Screen';
import {PeopleList} from './PeopleList';

export function BarsScreen() {
  const t = useModerationTexts();
  const reading = useRead('GET /villages/:slug/bars');
  const lift = useWrite('DELETE /villages/:slug/bars/:userId');

  return (
    <Screen title={t('bars')}>
      <PeopleList
        reading={reading}
        empty={
          <EmptyState
            icon="account-lock-outline"
            title={t('noBar')}
            message={t('noBarHint')}
          />
        }
        releaseLabel={t('lift')}
        disabled={lift.disabled}
        onRelease={userId => lift.send({params: {userId}})}
      />
    </Screen>
  );
}
