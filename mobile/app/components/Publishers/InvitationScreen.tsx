import {useRequireUser} from '../../auth/useRequireUser';
import {ReadingScreen} from '../../common/ReadingScreen';
import {usePublisherTexts} from '../../locales/publishers';
import type {ScreenProps} from '../../navigation/feature';
import {useGo} from '../../navigation/useGo';
import {useRead} from '../../services/api/useRead';
import {useWrite} from '../../services/api/useWrite';
import {EmptyState} from '../../ui/EmptyState';

/** A link cut short has no token, and reads as one that has expired. */
export function InvitationScreen({token = '-'}: ScreenProps<'Invitation'>) {
  const t = usePublisherTexts();
  const go = useGo();
  const requireUser = useRequireUser();
  const offer = useRead('GET /villages/:slug/offer', {
    query: {token},
    save: false,
  });
  const acceptance = useWrite('POST /villages/:slug/offer/acceptance', {
    onDone: ({entryId}) =>
      entryId ? go.replace('PublisherSpace', {entryId}) : go.replace('Console'),
  });

  return (
    <ReadingScreen
      reading={offer}
      title={t('invitation')}
      missing={t('invitationGone')}>
      {({entryId, name}) => (
        <EmptyState
          icon="account-plus-outline"
          title={name}
          message={t(entryId ? 'publisherOffer' : 'operatorOffer')}
          action={{
            label: t('accept'),
            disabled: acceptance.disabled,
            onPress: () => requireUser(() => acceptance.send({body: {token}})),
          }}
        />
      )}
    </ReadingScreen>
  );
}
