import type {Rule} from '@village/contract/hours/schedule';
import {WHOLE_DAY} from '@village/contract/hours/spans';

import {capitalise} from '../../common/format';
import {describeDays} from './describeDays';
import {describeHours, describeSpans} from './describeHours';
import type {Wording} from './wording';

export interface HoursLine {
  label: string;
  value: string;
  note?: string;
}

function describeEffect({state, spans}: Rule, wording: Wording): string {
  const {t} = wording;
  switch (state) {
    case 'open':
      return describeSpans(spans, wording);
    case 'appointment': {
      const appointment = spans.length > 0 ? spans : [WHOLE_DAY];
      return describeHours({open: [], appointment}, wording);
    }
    case 'closed':
      return spans.length > 0
        ? t('closedDuring', {spans: describeSpans(spans, wording)})
        : t('closed');
    case 'unknown':
      return t('notGiven');
  }
}

export function describeRule(rule: Rule, wording: Wording): HoursLine {
  const hours = describeEffect(rule, wording);
  return {
    label: capitalise(rule.on.map(on => describeDays(on, wording)).join(' · ')),
    value:
      rule.adds && rule.state !== 'closed'
        ? capitalise(wording.t('also', {hours: hours.toLowerCase()}))
        : hours,
  };
}
