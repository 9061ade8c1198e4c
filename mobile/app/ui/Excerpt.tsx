import type {ComponentProps} from 'react';

import {useTextScale} from '../styles/useTextScale';
import {Text} from './Text';

const LINES = 2;

/** The start of a text that is whole a tap away. Large text gets more lines. */
export function Excerpt(props: ComponentProps<typeof Text>) {
  const lines = Math.ceil(LINES * useTextScale());
  return (
    <Text
      variant="secondary"
      testID="excerpt"
      numberOfLines={lines}
      {...props}
    />
  );
}
