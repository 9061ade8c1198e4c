import type {Entry} from '@village/contract/directory/entry';
import {hoursAreStale} from '@village/contract/upkeep/gaps';
import {StyleSheet, View} from 'react-native';

import {useRequireUser} from '../../auth/useRequireUser';
import {useFormat} from '../../common/useFormat';
import {useNow} from '../../common/useNow';
import {useVillage} from '../../common/useVillage';
import {useUpkeepTexts} from '../../locales/upkeep';
import {useGo} from '../../navigation/useGo';
import {layout} from '../../styles/layout';
import {space} from '../../styles/theme';
import {Text} from '../../ui/Text';
import {TextLink} from '../../ui/TextLink';

export function HoursConfirmation({entry}: {entry: Entry}) {
  const t = useUpkeepTexts();
  const format = useFormat(useVillage().clock);
  const dateStyle = hoursAreStale(entry, useNow()) ? 'full' : 'short';
  const requireUser = useRequireUser();
  const go = useGo();
  const {id, hours, hoursConfirmedAt, active} = entry;
  return (
    <View style={[layout.wrap, styles.line]}>
      {hours !== null && (
        <Text variant="secondary" tone="muted">
          {hoursConfirmedAt
            ? t('confirmedOn', {day: format.date(hoursConfirmedAt, dateStyle)})
            : t('neverConfirmed')}
        </Text>
      )}
      {active && (
        <TextLink
          label={t('reportError')}
          onPress={() => requireUser(() => go.push('SuggestCorrection', {id}))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {rowGap: 0, columnGap: space.md, marginBottom: -space.md},
});
