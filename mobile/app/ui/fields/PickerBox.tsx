import type {Ref} from 'react';
import {StyleSheet, type View} from 'react-native';

import {useUiTexts} from '../../locales/ui';
import {space} from '../../styles/theme';
import {Icon, type IconName} from '../Icon';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import {box} from './box';

interface Props {
  label: string;
  /** The chosen value, in words. */
  text?: string;
  placeholder?: string;
  icon?: IconName;
  trailingIcon: IconName;
  invalid?: boolean;
  disabled?: boolean;
  onPress: () => void;
  ref?: Ref<View>;
}

/** Shows a value and opens whatever picks it. */
export function PickerBox({
  label,
  text,
  placeholder,
  icon,
  trailingIcon,
  invalid,
  ...touchable
}: Props) {
  const t = useUiTexts();
  const value = text ?? placeholder ?? t('choose');
  return (
    <Touchable
      {...touchable}
      label={t('labelled', {label, value})}
      style={[box.frame, invalid && box.invalid]}>
      {icon && <Icon name={icon} size={22} tone="accent" />}
      <Text tone={text ? 'title' : 'muted'} style={styles.value}>
        {value}
      </Text>
      <Icon name={trailingIcon} size={22} tone="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({value: {flex: 1, paddingVertical: space.sm}});
