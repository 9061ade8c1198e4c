import type {LostFound} from '@village/contract/lostfound/report';

import {WriteButton} from '../../../common/WriteButton';
import {useReportTexts} from '../../../locales/lostFound';
import {useWrite} from '../../../services/api/useWrite';

/** It asks no question, since the same button undoes it. */
export function ResolveButton({report}: {report: LostFound}) {
  const t = useReportTexts();
  const {send, isSending} = useWrite('PATCH /villages/:slug/lostfound/:id');
  const {id, kind, resolvedAt} = report;
  if (resolvedAt && report.status === 'hidden') {
    return null;
  }
  return (
    <WriteButton
      variant={resolvedAt ? 'text' : 'primary'}
      label={t(resolvedAt ? 'reopen' : `${kind}Resolve`)}
      loading={isSending}
      onPress={() =>
        send({params: {id}, body: {status: resolvedAt ? 'open' : 'resolved'}})
      }
    />
  );
}
