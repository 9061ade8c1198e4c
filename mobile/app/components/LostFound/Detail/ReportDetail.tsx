import {detailsOf, type LostFound} from '@village/contract/lostfound/report';

import {joinParts} from '../../../common/format';
import {WriteButton} from '../../../common/WriteButton';
import {useReportTexts} from '../../../locales/lostFound';
import {useSightingTexts} from '../../../locales/sightings';
import {useLanguage} from '../../../locales/useLanguage';
import {useGo} from '../../../navigation/useGo';
import {Chip} from '../../../ui/Chip';
import {ContactActions} from '../../Posts/ContactActions';
import {PostSummary} from '../../Posts/PostSummary';
import {usePostStatus} from '../../Posts/usePostStatus';
import {useReportLabels} from '../useReportLabels';
import {DropOff} from './DropOff';
import {OwnerPanel} from './OwnerPanel';

export function ReportDetail({report}: {report: LostFound}) {
  const t = useReportTexts();
  const sightings = useSightingTexts();
  const language = useLanguage();
  const go = useGo();
  const {state, isOwner} = usePostStatus(report);
  const {when, where, tone} = useReportLabels(report);
  const {id, kind, dropOff, sightingCount: count} = report;
  const isCurrent = state === 'current';

  return (
    <>
      <PostSummary
        post={report}
        facts={joinParts(when, where)}
        news={count > 0 && t('seen', {count})}
        tags={
          <>
            <Chip label={t(kind)} tone={tone} />
            {detailsOf(report).map(({label}) => (
              <Chip key={label.en} label={label[language]} />
            ))}
            {report.identified && <Chip label={t('identified')} />}
          </>
        }
      />
      {isCurrent && dropOff && <DropOff place={dropOff} />}
      <ContactActions post={report} />
      {isCurrent && !isOwner && kind === 'lost' && (
        <WriteButton
          variant="outline"
          icon="eye-outline"
          label={sightings('sawIt')}
          onPress={() => go.push('SightingForm', {id})}
        />
      )}
      {isOwner && <OwnerPanel report={report} isCurrent={isCurrent} />}
    </>
  );
}
