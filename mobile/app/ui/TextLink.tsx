import {StyleSheet} from 'react-native';

import {sizes} from '../styles/theme';
import type {Action} from './action';
import {Text} from './Text';
import {Touchable} from './Touchable';

/** A few accented words to tap, flush with the text around them. */
export function TextLink({label, onPress, disabled}: Action) {
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={disabled}
      style={styles.link}>
      <Text variant="label" tone="accent">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    minHeight: sizes.target,
    minWidth: sizes.target,
    maxWidth: '100%',
  },
});
