import {SUBJECTS_BY_CATEGORY} from '@village/contract/lostfound/details';
import {
  TOWN_HALL,
  canBeDroppedOff,
  type LostFoundInput,
} from '@village/contract/lostfound/report';
import {today} from '@village/contract/time/clock';

import {findEntry} from '../entries/store';
import {invalid} from '../http/refusals';
import type {Writing} from '../posts/kind';
import type {ReportRow} from '../posts/tables';
import {chipsToKeep, maskChips} from './chips';
import {profileColumn, storedProfile} from './rows';

type Changes = Partial<LostFoundInput>;

function checkDay({village}: Writing, {occurredOn}: Changes): void {
  if (occurredOn && occurredOn > today(village.clock)) {
    throw invalid('occurredOn', {
      fr: 'Cette date n’est pas encore passée.',
      en: 'This date is still to come.',
    });
  }
}

/** A subject chosen before the category changed is dropped; a new one must fit. */
function subjectOf({category, subject}: LostFoundInput, input: Changes) {
  if (subject && SUBJECTS_BY_CATEGORY[category].includes(subject)) {
    return subject;
  }
  if (input.subject) {
    throw invalid('subject', {
      fr: 'Ce choix ne correspond pas à la catégorie.',
      en: 'This choice does not fit the category.',
    });
  }
  return null;
}

async function dropOffOf(
  {trx, village}: Writing,
  report: LostFoundInput,
  before?: ReportRow,
): Promise<string | null> {
  const {dropOff} = report;
  if (!dropOff || !canBeDroppedOff(report)) {
    return null;
  }
  if (dropOff !== TOWN_HALL && dropOff !== before?.dropOff) {
    const entry = await findEntry(trx, village.slug, dropOff);
    if (!entry?.active || !entry.dropOffPoint) {
      throw invalid('dropOff', {
        fr: 'Ce lieu ne garde pas les objets trouvés.',
        en: 'This place does not keep found objects.',
      });
    }
  }
  return dropOff;
}

/** A report's columns after a change, with every chip number taken out of its public text. */
export async function reportColumns(
  writing: Writing,
  input: Changes,
  before?: ReportRow,
): Promise<Partial<ReportRow>> {
  checkDay(writing, input);
  const stored = before && {...before, colours: JSON.parse(before.colours)};
  const report = {...stored, ...input} as LostFoundInput;
  const {kind, category, title, description, place = ''} = report;
  const chips = await chipsToKeep(
    writing,
    {chip: input.chip, text: [title, description, place].join('\n')},
    before ? storedProfile(before).chips : [],
  );
  const described = {
    kind,
    category,
    title: maskChips(title, chips),
    description: maskChips(description, chips),
    place: maskChips(place, chips),
    subject: subjectOf(report, input),
  };
  const colours = [...new Set(report.colours)];
  return {
    ...described,
    occurredOn: report.occurredOn ?? today(writing.village.clock),
    colours: JSON.stringify(colours),
    profile: profileColumn({...described, colours}, chips),
    dropOff: await dropOffOf(writing, report, before),
    sightingCount: before?.sightingCount ?? 0,
  };
}
