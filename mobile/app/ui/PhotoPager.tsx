import {useState} from 'react';
import {StyleSheet} from 'react-native';

import {layout} from '../styles/layout';
import {radius} from '../styles/theme';
import type {IconName} from './Icon';
import {Pager} from './Pager';
import {PhotoViewer} from './PhotoViewer';
import {Thumb} from './Thumb';
import {Touchable} from './Touchable';

interface Props {
  urls: readonly string[];
  /** Stands in when there is no photo. */
  icon: IconName;
  /** What the photos show. */
  label: string;
}

export function PhotoPager({urls, icon, label}: Props) {
  const [opened, setOpened] = useState<number | null>(null);
  if (urls.length === 0) {
    return <Thumb icon={icon} size="banner" />;
  }
  return (
    <>
      <Pager
        urls={urls}
        style={styles.pager}
        renderPhoto={(url, position, index) => (
          <Touchable
            label={`${position}, ${label}`}
            onPress={() => setOpened(index)}
            style={layout.fill}>
            <Thumb
              icon={icon}
              url={url}
              alt={position}
              size="banner"
              style={styles.photo}
            />
          </Touchable>
        )}
      />
      <PhotoViewer urls={urls} index={opened} onClose={() => setOpened(null)} />
    </>
  );
}

const styles = StyleSheet.create({
  pager: {
    width: '100%',
    aspectRatio: 3 / 2,
    overflow: 'hidden',
    borderRadius: radius.card,
  },
  photo: {height: '100%', borderRadius: 0},
});
