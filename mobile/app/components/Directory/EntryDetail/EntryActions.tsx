import {useVillage} from '../../../common/useVillage';
import {useEntryTexts} from '../../../locales/entry';
import {openWebPage} from '../../../services/device/browser';
import {callNumber} from '../../../services/device/dialer';
import {writeEmail} from '../../../services/device/mail';
import {openMapApp} from '../../../services/device/mapApp';
import {ActionRow} from '../../../ui/ActionRow';
import {RoundAction} from '../../../ui/RoundAction';
import {FollowButton} from '../../Notifications/FollowButton';
import {fullAddress} from '../address';
import type {SectionProps} from './sectionProps';

export function EntryActions({entry}: SectionProps) {
  const t = useEntryTexts();
  const {name, phone, email, website, lat, lng} = entry;
  const address = fullAddress(entry.address, useVillage());
  const hasPlace = address !== '' || lat !== null;

  return (
    <ActionRow>
      {phone && (
        <RoundAction
          primary
          icon="phone-outline"
          label={t('call')}
          onPress={() => callNumber(phone)}
        />
      )}
      {hasPlace && (
        <RoundAction
          icon="map-marker-outline"
          label={t('map')}
          onPress={() => openMapApp({label: name, address, lat, lng})}
        />
      )}
      {website && (
        <RoundAction
          icon="web"
          label={t('site')}
          onPress={() => openWebPage(website)}
        />
      )}
      {email && (
        <RoundAction
          icon="email-outline"
          label={t('write')}
          onPress={() => writeEmail(email)}
        />
      )}
      <FollowButton entry={entry} />
    </ActionRow>
  );
}
