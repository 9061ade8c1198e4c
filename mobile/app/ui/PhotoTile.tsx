import {StyleSheet, View} from 'react-native';

import {colors, radius, space} from '../styles/theme';
import {useTextScale} from '../styles/useTextScale';
import {Excerpt} from './Excerpt';
import type {IconName} from './Icon';
import {Thumb} from './Thumb';
import {Touchable} from './Touchable';

interface Props {
  title: string;
  icon: IconName;
  url?: string | null;
  onPress: () => void;
}

const WIDTH = 156;
const HEIGHT = 132;

export function PhotoTile({title, icon, url, onPress}: Props) {
  const scale = Math.min(useTextScale(), 1.6);
  return (
    <Touchable
      onPress={onPress}
      style={[styles.tile, {width: WIDTH * scale, height: HEIGHT * scale}]}>
      <Thumb
        icon={icon}
        url={url}
        size="large"
        style={[styles.picture, !url && styles.aboveCaption]}
      />
      <View style={styles.caption}>
        <Excerpt tone="inverse">{title}</Excerpt>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {overflow: 'hidden', borderRadius: radius.card},
  picture: {width: '100%', height: '100%'},
  aboveCaption: {paddingBottom: space.xl},
  caption: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    paddingHorizontal: space.sm + 2,
    paddingVertical: space.xs,
    backgroundColor: colors.scrim,
  },
});
