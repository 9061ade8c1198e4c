import type {ComponentProps} from 'react';

import {Fab} from '../ui/Fab';
import {useIsOffline} from './useIsOffline';

/** A `Fab` that leads to a write, and so is disabled offline. */
export function WriteFab(props: ComponentProps<typeof Fab>) {
  const isOffline = useIsOffline();
  return <Fab {...props} disabled={props.disabled || isOffline} />;
}
