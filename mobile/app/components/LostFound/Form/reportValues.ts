import type {Day} from '@village/contract/api';
import {
  COLOURS_BY_CATEGORY,
  SUBJECTS_BY_CATEGORY,
} from '@village/contract/lostfound/details';
import type {LostFound, ReportFields} from '@village/contract/lostfound/report';

import {postValuesOf, type PostValues} from '../../Posts/Form/postValues';

export type ReportValues = PostValues & ReportFields;

export function reportValuesOf(
  report: LostFound | undefined,
  today: Day,
): ReportValues {
  return {
    ...postValuesOf(report),
    kind: report?.kind ?? 'lost',
    category: report?.category ?? 'animal',
    occurredOn: report?.occurredOn ?? today,
    place: report?.place ?? '',
    subject: report?.subject ?? null,
    colours: [...(report?.colours ?? [])],
    dropOff: report?.dropOff ?? null,
    chip: report?.chip,
  };
}

/** Leaves out the details chosen under the other category, which the form no longer shows. */
export function toReportInput(values: ReportValues): ReportValues {
  const {category, subject, colours, chip} = values;
  return {
    ...values,
    subject:
      SUBJECTS_BY_CATEGORY[category].find(one => one === subject) ?? null,
    colours: colours.filter(one => COLOURS_BY_CATEGORY[category].includes(one)),
    chip: category === 'animal' ? chip : undefined,
  };
}
