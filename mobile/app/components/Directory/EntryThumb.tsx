import {CATEGORIES} from '@village/contract/directory/categories';
import type {Entry} from '@village/contract/directory/entry';
import type {ComponentProps} from 'react';

import {Thumb} from '../../ui/Thumb';

interface Props extends Pick<ComponentProps<typeof Thumb>, 'size'> {
  entry: Pick<Entry, 'category' | 'logoUrl'>;
}

/** The whole logo, or else the category's icon. */
export function EntryThumb({entry, size}: Props) {
  return (
    <Thumb
      icon={CATEGORIES[entry.category].icon}
      url={entry.logoUrl}
      fit="contain"
      size={size}
    />
  );
}
