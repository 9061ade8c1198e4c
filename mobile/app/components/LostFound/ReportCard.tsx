import type {LostFound} from '@village/contract/lostfound/report';

import {PostCard} from '../Posts/PostCard';
import {useReportLabels} from './useReportLabels';

export function ReportCard({report}: {report: LostFound}) {
  const {when, where, tone} = useReportLabels(report);
  return (
    <PostCard post={report} subtitle={where} status={{text: when, tone}} />
  );
}
