import {isOver} from '@village/contract/events/agenda';
import type {VillageEvent} from '@village/contract/events/event';

import {useNow} from '../../common/useNow';
import {useAgendaTexts} from '../../locales/agenda';
import {usePublicationTexts} from '../../locales/publications';
import type {Tone} from '../../styles/theme';

/** Null for an event that is simply to come. */
export function useEventStatus(
  event: VillageEvent,
): {text: string; tone: Tone} | null {
  const t = useAgendaTexts();
  const common = usePublicationTexts();
  const now = useNow();

  if (event.status === 'hidden') {
    return {text: common('hidden'), tone: 'danger'};
  }
  if (isOver(event, now)) {
    return {text: t('over'), tone: 'muted'};
  }
  // With no end given, nobody can tell whether it is still on.
  return event.endAt && Date.parse(event.startAt) <= now
    ? {text: t('ongoing'), tone: 'success'}
    : null;
}
