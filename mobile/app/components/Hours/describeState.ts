import type {Day} from '@village/contract/api';
import type {OpenState} from '@village/contract/hours/openState';
import type {WallTime} from '@village/contract/time/clock';
import {daysBetween, weekdayOf} from '@village/contract/time/days';

import {formatDay, formatWeekday, joinParts} from '../../common/format';
import type {Tone} from '../../styles/theme';
import {describeTime} from './describeHours';
import type {Wording} from './wording';

export interface Status {
  text: string;
  tone: Tone;
}

/** A closing before this hour still belongs to the evening before. */
const END_OF_NIGHT = 6 * 60;

function describeMoment(at: WallTime, today: Day, wording: Wording): string {
  const {t, language} = wording;
  const days = daysBetween(today, at.day);
  if (days >= 7) {
    return t('onDate', {day: formatDay(at.day, 'short', language)});
  }
  const day =
    ['', t('tomorrow')][days] ??
    formatWeekday(weekdayOf(at.day), 'long', language);
  const time = t('at', {time: describeTime(at.minutes, wording)});
  return (days > 0 && at.minutes === 0 ? day : `${day} ${time}`).trim();
}

function describeClosing(at: WallTime, today: Day, wording: Wording): string {
  const tonight = daysBetween(today, at.day) === 1 && at.minutes < END_OF_NIGHT;
  return describeMoment(at, tonight ? at.day : today, wording);
}

function describeSituation(
  state: OpenState,
  today: Day,
  wording: Wording,
): Status | null {
  const {t, language} = wording;
  switch (state.kind) {
    case 'open':
    case 'closesSoon': {
      if (!state.closes) {
        return {text: t('alwaysOpen'), tone: 'success'};
      }
      const when = describeClosing(state.closes, today, wording);
      return state.kind === 'open'
        ? {text: joinParts(t('open'), t('closes', {when})), tone: 'success'}
        : {text: joinParts(t('closesSoon'), when), tone: 'accent'};
    }
    case 'closed':
    case 'appointment': {
      const next =
        state.opens &&
        t(state.opens.byAppointment ? 'appointmentsFrom' : 'opens', {
          when: describeMoment(state.opens, today, wording),
        });
      return state.kind === 'closed'
        ? {text: joinParts(t('closed'), next), tone: 'danger'}
        : {text: joinParts(t('byAppointment'), next), tone: 'body'};
    }
    case 'away': {
      const day = formatDay(state.until, 'short', language);
      return {
        text: state.until === today ? t('closedToday') : t('awayUntil', {day}),
        tone: 'danger',
      };
    }
    case 'unknown':
      return null;
  }
}

/** "Ouvert · ferme à 12 h 30". Null when nothing can be claimed. */
export function describeState(
  state: OpenState,
  today: Day,
  wording: Wording,
): Status | null {
  const status = describeSituation(state, today, wording);
  return status && state.mayDiffer
    ? {text: joinParts(status.text, wording.t('mayDiffer')), tone: 'accent'}
    : status;
}
