import {tradeLabel} from '@village/contract/directory/categories';
import {StyleSheet, View} from 'react-native';

import {useEntryTexts} from '../../../locales/entry';
import {useLanguage} from '../../../locales/useLanguage';
import {space} from '../../../styles/theme';
import {Notice} from '../../../ui/Notice';
import {Text} from '../../../ui/Text';
import {OpenStatus} from '../../Hours/OpenStatus';
import {EntryThumb} from '../EntryThumb';
import type {SectionProps} from './sectionProps';

export function EntryHeading({entry}: SectionProps) {
  const t = useEntryTexts();
  const language = useLanguage();
  return (
    <>
      <EntryThumb entry={entry} size="banner" />
      <View style={styles.words}>
        <Text variant="headline" heading={1}>
          {entry.name}
        </Text>
        <Text variant="secondary">{tradeLabel(entry, language)}</Text>
        <OpenStatus entry={entry} />
      </View>
      {!entry.active && (
        <Notice icon="eye-off-outline" message={t('inactive')} />
      )}
      {entry.dissolved && <Notice message={t('dissolved')} />}
    </>
  );
}

const styles = StyleSheet.create({
  words: {gap: space.xs},
});
