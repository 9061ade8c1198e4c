import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import type {ComponentProps} from 'react';

import {toneColors, type Tone} from '../styles/theme';

/** Write names as whole literals: the web font keeps those found in the source. */
export type IconName = ComponentProps<typeof MaterialDesignIcons>['name'];

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
  color?: string;
}

export function Icon({name, size = 24, tone = 'title', color}: Props) {
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={color ?? toneColors[tone]}
    />
  );
}
