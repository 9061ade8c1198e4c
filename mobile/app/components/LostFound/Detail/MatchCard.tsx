import {describeReasons} from '@village/contract/lostfound/details';
import type {MatchedReport} from '@village/contract/lostfound/report';

import {WriteButton} from '../../../common/WriteButton';
import {useReportTexts} from '../../../locales/lostFound';
import {useLanguage} from '../../../locales/useLanguage';
import {useWrite} from '../../../services/api/useWrite';
import {useConfirm} from '../../../ui/useConfirm';
import {PostCard} from '../../Posts/PostCard';
import {useReportLabels} from '../useReportLabels';

interface Props {
  reportId: string;
  match: MatchedReport;
}

export function MatchCard({reportId, match}: Props) {
  const t = useReportTexts();
  const language = useLanguage();
  const confirm = useConfirm();
  const {where} = useReportLabels(match);
  const {send, isSending} = useWrite(
    'DELETE /villages/:slug/lostfound/:id/matches/:otherId',
  );

  async function dismiss() {
    const isSure = await confirm({
      title: t('dismissTitle'),
      message: t('dismissMessage', {title: match.title}),
      confirmLabel: t('dismissConfirm'),
    });
    if (isSure) {
      await send({params: {id: reportId, otherId: match.id}});
    }
  }

  return (
    <PostCard
      post={match}
      subtitle={where}
      status={{text: describeReasons(match.reasons, language), tone: 'success'}}
      trailingIcon="chevron-right"
      footer={
        <WriteButton
          variant="text"
          label={t('dismiss')}
          loading={isSending}
          onPress={dismiss}
        />
      }
    />
  );
}
