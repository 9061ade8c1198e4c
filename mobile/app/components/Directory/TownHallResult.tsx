import {StyleSheet, View} from 'react-native';

import {useVillage} from '../../common/useVillage';
import {useDirectoryTexts} from '../../locales/directory';
import {useGo} from '../../navigation/useGo';
import {space} from '../../styles/theme';
import {Thumb} from '../../ui/Thumb';
import {ThumbCard} from '../../ui/ThumbCard';

/** Leads to the village's own page, where the town hall's details are. */
export function TownHallResult() {
  const t = useDirectoryTexts();
  const go = useGo();
  const {townHallAddress} = useVillage();
  return (
    <View style={styles.result}>
      <ThumbCard
        title={t('townHall')}
        subtitle={townHallAddress}
        thumb={<Thumb size="large" icon="town-hall" />}
        trailingIcon="chevron-right"
        onPress={() => go.push('About')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  result: {marginBottom: space.sm},
});
