import type {ReplyOf, WriteRoute} from '@village/contract/api';
import {useState} from 'react';

import {useIsOffline} from '../../common/useIsOffline';
import {useSlug} from '../../common/useSlug';
import {request, type AnyCall, type CallOptions} from './callApi';
import {showFailure} from './showFailure';
import type {Last, ScreenAddress, WithBody} from './urls';

interface WriteOptions<Reply> extends CallOptions {
  /** Also called when the toast's retry is what succeeds. */
  onDone?(reply: Reply): void;
}

export interface Write<Name extends WriteRoute> {
  /** Tells whether it worked. A failure is already toasted. */
  send(...call: Last<ScreenAddress<Name> & WithBody<Name>>): Promise<boolean>;
  isSending: boolean;
  /** While sending or offline. */
  disabled: boolean;
}

export function useWrite<Name extends WriteRoute>(
  route: Name,
  {onDone, quiet}: WriteOptions<ReplyOf<Name>> = {},
): Write<Name> {
  const slug = useSlug();
  const isOffline = useIsOffline();
  const [pending, setPending] = useState(0);

  async function send(call: AnyCall = {}): Promise<boolean> {
    setPending(count => count + 1);
    try {
      const params = {slug, ...call.params};
      const reply = await request(route, {...call, params, quiet});
      onDone?.(reply);
      return true;
    } catch (error) {
      showFailure(error, () => send(call));
      return false;
    } finally {
      setPending(count => count - 1);
    }
  }

  return {
    send: (...[call]) => send(call),
    isSending: pending > 0,
    disabled: pending > 0 || isOffline,
  };
}
