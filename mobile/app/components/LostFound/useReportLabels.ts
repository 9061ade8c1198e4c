import type {LostFound} from '@village/contract/lostfound/report';

import {formatDay, formatDistance, joinParts} from '../../common/format';
import {useVillage} from '../../common/useVillage';
import {useReportTexts} from '../../locales/lostFound';
import {useLanguage} from '../../locales/useLanguage';

export function useReportLabels({kind, occurredOn, place, village}: LostFound) {
  const t = useReportTexts();
  const language = useLanguage();
  const neighbour = useVillage().neighbours.find(({slug}) => slug === village);
  return {
    when: t(`${kind}On`, {day: formatDay(occurredOn, 'short', language)}),
    where: joinParts(
      neighbour?.name,
      neighbour ? formatDistance(neighbour.distanceKm, language) : place,
    ),
    tone: kind === 'lost' ? 'danger' : 'success',
  } as const;
}
