import {useEffect, useState} from 'react';

import {addConfirmHost, type Pending} from './confirmations';
import {ConfirmDialog} from './ConfirmDialog';

export function ConfirmHost() {
  const [pending, setPending] = useState<Pending | null>(null);
  useEffect(() => addConfirmHost(setPending), []);
  return pending && <ConfirmDialog {...pending} />;
}
