import {Children, Fragment, isValidElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {colors, space} from '../styles/theme';
import {Card} from './Card';
import {Text} from './Text';

interface Props {
  title?: string;
  children: ReactNode;
}

const HAIRLINE = 1;

export function RowGroup({title, children}: Props) {
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) {
    return null;
  }
  return (
    <View style={styles.group}>
      {title ? (
        <Text variant="label" tone="muted" heading={2} style={styles.title}>
          {title}
        </Text>
      ) : null}
      <Card variant="bare" style={styles.card}>
        {rows.map(row => (
          <Fragment key={row.key}>
            <View style={styles.hairline} />
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  group: {gap: space.sm},
  title: {marginTop: space.sm},
  card: {paddingHorizontal: space.lg},
  // Takes no room, so that a row which draws nothing leaves no double line.
  hairline: {
    height: HAIRLINE,
    marginTop: -HAIRLINE,
    backgroundColor: colors.hairline,
  },
});
