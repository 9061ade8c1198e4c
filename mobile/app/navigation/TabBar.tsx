import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {StyleSheet, View} from 'react-native';

import {useLanguage} from '../locales/useLanguage';
import {colors, sizes, space} from '../styles/theme';
import {Icon} from '../ui/Icon';
import {Text} from '../ui/Text';
import {Touchable} from '../ui/Touchable';
import type {TabName} from './feature';
import {tabs} from './tabs';

/** The library's bar has a fixed height, which cuts off enlarged labels. */
export function TabBar({state, navigation, insets}: BottomTabBarProps) {
  const language = useLanguage();

  function press(key: string, name: string, isActive: boolean) {
    // Lists listen to this event, to scroll to the top on a second tap.
    navigation.emit({type: 'tabPress', target: key, canPreventDefault: true});
    if (!isActive) {
      navigation.navigate(name, undefined, {merge: true});
    }
  }

  return (
    <View
      role="navigation"
      style={[styles.bar, {paddingBottom: insets.bottom}]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map(({key, name}, index) => {
          const {label, icon, activeIcon} = tabs[name as TabName];
          const isActive = index === state.index;
          const tone = isActive ? 'accent' : 'body';
          return (
            <Touchable
              key={key}
              role="tab"
              label={label[language]}
              aria-selected={isActive}
              onPress={() => press(key, name, isActive)}
              style={styles.tab}>
              <Icon name={isActive ? activeIcon : icon} tone={tone} />
              <Text variant="caption" tone={tone} bold={isActive} center>
                {label[language]}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
    backgroundColor: colors.ground,
  },
  tabs: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    width: '100%',
    maxWidth: sizes.column,
  },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    // Even shares, which a long or enlarged label may outgrow.
    minWidth: '18%',
    minHeight: sizes.target,
    paddingVertical: space.sm,
    paddingHorizontal: 2,
  },
});
