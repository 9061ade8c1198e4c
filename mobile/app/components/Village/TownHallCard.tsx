import {formatPhone} from '@village/contract/validation/phone';
import type {Village} from '@village/contract/villages/village';

import {useVillageTexts} from '../../locales/village';
import {openWebPage} from '../../services/device/browser';
import {callNumber} from '../../services/device/dialer';
import {writeEmail} from '../../services/device/mail';
import {openMapApp} from '../../services/device/mapApp';
import {Card} from '../../ui/Card';
import {LabelValue} from '../../ui/LabelValue';
import {Text} from '../../ui/Text';
import {shortLink} from '../Directory/EntryDetail/links';
import {OpenStatus} from '../Hours/OpenStatus';
import {useHoursText} from '../Hours/useHoursText';
import {WeekTable} from '../Hours/WeekTable';

export function TownHallCard({village}: {village: Village}) {
  const t = useVillageTexts();
  const {
    townHallAddress: address,
    townHallPhone: phone,
    townHallEmail: email,
    townHallWebsite: website,
    townHallHours: hours,
  } = village;
  const opening = useHoursText(hours);
  const showOnMap = () =>
    openMapApp({label: t('townHall'), address: `${address}, ${village.name}`});

  return (
    <Card variant="detail">
      <OpenStatus entry={opening} />
      {address ? (
        <LabelValue label={t('address')} value={address} onPress={showOnMap} />
      ) : null}
      {phone ? (
        <LabelValue
          label={t('phone')}
          value={formatPhone(phone)}
          onPress={() => callNumber(phone)}
        />
      ) : null}
      {email ? (
        <LabelValue
          label={t('email')}
          value={email}
          onPress={() => writeEmail(email)}
        />
      ) : null}
      {website ? (
        <LabelValue
          label={t('website')}
          value={shortLink(website)}
          onPress={() => openWebPage(website)}
        />
      ) : null}
      <WeekTable entry={opening} />
      {![address, phone, email, website, hours].some(Boolean) && (
        <Text tone="muted">{t('noDetails')}</Text>
      )}
    </Card>
  );
}
