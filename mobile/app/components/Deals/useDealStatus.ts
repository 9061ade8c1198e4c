import {isValidOn, type Deal} from '@village/contract/deals/deal';
import {today} from '@village/contract/time/clock';

import {joinParts} from '../../common/format';
import {useFormat} from '../../common/useFormat';
import {useNow} from '../../common/useNow';
import {useVillage} from '../../common/useVillage';
import {useDealTexts} from '../../locales/deals';
import type {Tone} from '../../styles/theme';

export function useDealStatus(deal: Deal): {
  text: string;
  tone: Tone;
  isOffered: boolean;
} {
  const t = useDealTexts();
  const {clock} = useVillage();
  const format = useFormat(clock);
  const day = today(clock, useNow());
  const window = t('window', {
    from: format.day(deal.validFrom),
    to: format.day(deal.validTo),
  });

  if (deal.status === 'hidden') {
    return {text: t('hidden'), tone: 'danger', isOffered: false};
  }
  if (isValidOn(deal, day)) {
    return {text: window, tone: 'success', isOffered: true};
  }
  return {
    text: joinParts(t(day < deal.validFrom ? 'upcoming' : 'ended'), window),
    tone: 'muted',
    isOffered: false,
  };
}
