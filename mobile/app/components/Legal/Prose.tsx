import {paragraphsOf} from '@village/contract/legal/paragraphs';
import {StyleSheet, View} from 'react-native';

import {layout} from '../../styles/layout';
import {space} from '../../styles/theme';
import {Text} from '../../ui/Text';

export function Prose({text}: {text: string}) {
  return paragraphsOf(text).map((paragraph, index) =>
    paragraph.kind === 'heading' ? (
      <Text key={index} variant="section" heading={2} style={styles.heading}>
        {paragraph.text}
      </Text>
    ) : (
      <View key={index} style={styles.line}>
        {paragraph.kind === 'bullet' && <Text aria-hidden>•</Text>}
        <Text selectable style={layout.fill}>
          {paragraph.text}
        </Text>
      </View>
    ),
  );
}

const styles = StyleSheet.create({
  heading: {marginTop: space.sm},
  line: {flexDirection: 'row', gap: space.sm},
});
