import type {ComponentProps} from 'react';

import {Button} from '../ui/Button';
import {useIsOffline} from './useIsOffline';

/** A `Button` that leads to a write, and so is disabled offline. */
export function WriteButton(props: ComponentProps<typeof Button>) {
  const isOffline = useIsOffline();
  return <Button {...props} disabled={props.disabled || isOffline} />;
}
