import type {
  CorrectableField,
  Correction,
} from '@village/contract/upkeep/correction';
import {StyleSheet, View} from 'react-native';

import {useUpkeepTexts} from '../../locales/upkeep';
import {colors, radius, space} from '../../styles/theme';
import {Notice} from '../../ui/Notice';
import {Text} from '../../ui/Text';
import {FieldValue} from './FieldValue';

interface Props {
  field: CorrectableField;
  correction: Correction;
}

/** One field as it is and as it would be. */
export function FieldChange({field, correction}: Props) {
  const t = useUpkeepTexts();
  if (field === 'active') {
    return <Notice title={t('gone')} message={t('goneEffect')} />;
  }
  const sides = {before: correction.current, after: correction.changes};
  return (
    <View style={styles.change}>
      <Text variant="label">{t(field)}</Text>
      {(['before', 'after'] as const).map(side => (
        <View
          key={side}
          role="group"
          aria-label={`${t(field)}, ${t(side)}`}
          style={[styles.side, styles[side]]}>
          <Text variant="caption">{t(side)}</Text>
          <FieldValue field={field} value={sides[side][field] ?? null} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  change: {gap: space.xs},
  side: {padding: space.md, borderRadius: radius.thumb},
  before: {backgroundColor: colors.backdrop},
  after: {backgroundColor: colors.successTint},
});
