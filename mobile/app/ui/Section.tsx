import type {ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';

import {layout} from '../styles/layout';
import {space} from '../styles/theme';
import {useIsCramped} from '../styles/useIsCramped';
import type {Action} from './action';
import {Text} from './Text';
import {TextLink} from './TextLink';

interface Props {
  title: string;
  action?: Action;
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Section({title, action, children, style}: Props) {
  const isCramped = useIsCramped();
  return (
    <View style={[layout.stack, style]}>
      <View style={[layout.spread, styles.header]}>
        <Text variant="section" heading={2} style={layout.shrink}>
          {title}
        </Text>
        {action && (
          <View style={isCramped ? layout.shrink : styles.action}>
            <TextLink {...action} />
          </View>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {marginTop: space.sm, marginBottom: -space.xs},
  // The link keeps its full touch height without making the header taller.
  action: {marginVertical: -space.md, maxWidth: '100%'},
});
