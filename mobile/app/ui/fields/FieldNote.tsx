import {StyleSheet, View} from 'react-native';

import {layout} from '../../styles/layout';
import {space} from '../../styles/theme';
import {Icon} from '../Icon';
import {Text} from '../Text';

interface Props {
  id?: string;
  hint?: string;
  error?: string;
}

/** What stands under a field: why it was refused, then how to fill it. */
export function FieldNote({id, hint, error}: Props) {
  if (!error && !hint) {
    return null;
  }
  return (
    <View id={id} style={styles.note}>
      {error ? (
        <View role="alert" aria-live="assertive" style={styles.error}>
          <Icon name="alert-circle" size={18} tone="danger" />
          <Text variant="label" tone="danger" style={layout.fill}>
            {error}
          </Text>
        </View>
      ) : null}
      {hint ? (
        <Text variant="secondary" tone="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  note: {gap: space.xs},
  error: {flexDirection: 'row', gap: 6},
});
