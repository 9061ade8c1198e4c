import type {LostFound} from '@village/contract/lostfound/report';

import {formatDay} from '../../common/format';
import {useReportTexts} from '../../locales/lostFound';
import {useLanguage} from '../../locales/useLanguage';
import {useVillageLabel} from '../Network/useVillageLabel';

export function useReportLabels({kind, occurredOn, place, village}: LostFound) {
  const t = useReportTexts();
  const language = useLanguage();
  const labelOf = useVillageLabel();
  return {
    when: t(`${kind}On`, {day: formatDay(occurredOn, 'short', language)}),
    where: labelOf(village) ?? place,
    tone: kind === 'lost' ? 'danger' : 'success',
  } as const;
}
