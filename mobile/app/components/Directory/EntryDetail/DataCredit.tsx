import {StyleSheet} from 'react-native';

import {useEntryTexts} from '../../../locales/entry';
import {openWebPage} from '../../../services/device/browser';
import {layout} from '../../../styles/layout';
import {sizes} from '../../../styles/theme';
import {Text} from '../../../ui/Text';
import {Touchable} from '../../../ui/Touchable';
import type {SectionProps} from './sectionProps';

const LICENCES = {
  osm: 'https://www.openstreetmap.org/copyright',
  rna: 'https://www.etalab.gouv.fr/licence-ouverte-open-licence/',
};

export function DataCredit({entry: {credit}}: SectionProps) {
  const t = useEntryTexts();
  return (
    credit && (
      <Touchable
        role="link"
        onPress={() => openWebPage(LICENCES[credit])}
        style={[layout.center, styles.target]}>
        <Text variant="caption" tone="muted" center>
          {t(credit)}
        </Text>
      </Touchable>
    )
  );
}

const styles = StyleSheet.create({
  target: {minHeight: sizes.target},
});
