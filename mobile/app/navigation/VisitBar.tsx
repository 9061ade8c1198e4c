import {StyleSheet} from 'react-native';

import {useNavigationTexts} from '../locales/navigation';
import {colors, sizes, space} from '../styles/theme';
import {Icon} from '../ui/Icon';
import {Text} from '../ui/Text';
import {Touchable} from '../ui/Touchable';
import {useGo} from './useGo';

/** Says that the screen is another village's, and leads home. */
export function VisitBar({village}: {village: string}) {
  const t = useNavigationTexts();
  const go = useGo();
  const visiting = t('visiting', {village});

  return (
    <Touchable
      label={`${visiting}. ${t('backHome')}`}
      onPress={go.home}
      style={styles.bar}>
      <Text variant="label" tone="title" style={styles.place}>
        {visiting}
      </Text>
      <Text variant="secondary" tone="title" style={styles.way}>
        {t('backHome')}
      </Text>
      <Icon name="home-import-outline" size={20} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: sizes.target,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    backgroundColor: colors.accent,
  },
  place: {flex: 1},
  way: {flexShrink: 1, maxWidth: '50%', textDecorationLine: 'underline'},
});
