import {
  REPORTERS_TO_HIDE,
  type QueuedReport,
} from '@village/contract/moderation/report';

import {ReadingList} from '../../../common/ReadingList';
import {useModerationTexts} from '../../../locales/moderation';
import {usePages} from '../../../services/api/usePages';
import {EmptyState} from '../../../ui/EmptyState';
import {ReviewCard} from './ReviewCard';

function byItem(reports: readonly QueuedReport[] = []) {
  const groups = new Map<string, QueuedReport & {reasons: string[]}>();
  for (const report of reports) {
    const group = groups.get(report.itemId) ?? {...report, reasons: []};
    group.reasons.push(report.reason);
    groups.set(report.itemId, group);
  }
  return [...groups.values()];
}

export function WaitingList() {
  const t = useModerationTexts();
  const reading = usePages('GET /villages/:slug/reports');
  return (
    <ReadingList
      reading={reading}
      items={byItem(reading.data?.items)}
      keyExtractor={({itemId}) => itemId}
      renderItem={({item}) => (
        <ReviewCard entry={item} reasons={item.reasons} isWaiting />
      )}
      empty={
        <EmptyState
          icon="flag-outline"
          title={t('noReport')}
          message={t('noReportHint', {count: REPORTERS_TO_HIDE})}
        />
      }
    />
  );
}
