import type {LostFound} from '@village/contract/lostfound/report';

import {useReportTexts} from '../../../locales/lostFound';
import {Text} from '../../../ui/Text';
import {SightingTimeline} from '../Sightings/SightingTimeline';
import {Advice} from './Advice';
import {Matches} from './Matches';
import {PosterButton} from './PosterButton';
import {ResolveButton} from './ResolveButton';

interface Props {
  report: LostFound;
  isCurrent: boolean;
}

/** All that only a report's owner sees. */
export function OwnerPanel({report, isCurrent}: Props) {
  const t = useReportTexts();
  const {chip} = report;
  return (
    <>
      {chip && (
        <Text variant="secondary" tone="muted" selectable>
          {t('ownChip', {chip})}
        </Text>
      )}
      {isCurrent && <Matches report={report} />}
      {report.sightingCount > 0 && <SightingTimeline reportId={report.id} />}
      <ResolveButton report={report} />
      {isCurrent && (
        <>
          <PosterButton report={report} />
          <Advice report={report} />
        </>
      )}
    </>
  );
}
