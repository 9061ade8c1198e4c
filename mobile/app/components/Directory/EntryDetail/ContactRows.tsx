import {formatPhone} from '@village/contract/validation/phone';
import {StyleSheet, View} from 'react-native';

import {useVillage} from '../../../common/useVillage';
import {useEntryTexts} from '../../../locales/entry';
import {openWebPage} from '../../../services/device/browser';
import {copyText} from '../../../services/device/clipboard';
import {callNumber} from '../../../services/device/dialer';
import {writeEmail} from '../../../services/device/mail';
import {space} from '../../../styles/theme';
import {useIsCramped} from '../../../styles/useIsCramped';
import {LabelValue} from '../../../ui/LabelValue';
import {Text} from '../../../ui/Text';
import {TextLink} from '../../../ui/TextLink';
import {fullAddress} from '../address';
import {networkOf, shortLink} from './links';
import type {SectionProps} from './sectionProps';

export function ContactRows({entry}: SectionProps) {
  const t = useEntryTexts();
  const isCramped = useIsCramped();
  const {address, phone, email, website, socialLinks} = entry;
  const village = useVillage();

  if (![address, phone, email, website, ...socialLinks].some(Boolean)) {
    return <Text tone="muted">{t('noContact')}</Text>;
  }
  const linkRow = (label: string, url: string, key?: number) => (
    <LabelValue
      key={key}
      label={label}
      value={shortLink(url)}
      onPress={() => openWebPage(url)}
    />
  );
  return (
    <>
      {address !== '' && (
        <LabelValue label={t('address')} value={address}>
          <View style={!isCramped && styles.copy}>
            <TextLink
              label={t('copyAddress')}
              onPress={() => copyText(fullAddress(address, village))}
            />
          </View>
        </LabelValue>
      )}
      {phone && (
        <LabelValue
          label={t('phone')}
          value={formatPhone(phone)}
          onPress={() => callNumber(phone)}
        />
      )}
      {email && (
        <LabelValue
          label={t('email')}
          value={email}
          onPress={() => writeEmail(email)}
        />
      )}
      {website && linkRow(t('website'), website)}
      {socialLinks.map((url, index) =>
        linkRow(networkOf(url) ?? t('social'), url, index),
      )}
    </>
  );
}

const styles = StyleSheet.create({
  copy: {marginTop: -space.md, marginBottom: -space.sm},
});
