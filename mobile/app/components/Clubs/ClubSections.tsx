import {openVolunteerCalls} from '@village/contract/directory/activityFinder';
import type {Activity} from '@village/contract/directory/entry';
import {today} from '@village/contract/time/clock';
import {timeToMinutes} from '@village/contract/time/days';

import {joinParts} from '../../common/format';
import {useFormat} from '../../common/useFormat';
import {useNow} from '../../common/useNow';
import {useVillage} from '../../common/useVillage';
import {useClubTexts} from '../../locales/clubs';
import {Notice} from '../../ui/Notice';
import {Section} from '../../ui/Section';
import type {SectionProps} from '../Directory/EntryDetail/sectionProps';
import {ActivityCard} from './ActivityCard';
import {MembershipCard} from './MembershipCard';

const placeInWeek = ({weekday, startTime}: Activity) =>
  (weekday ?? 7) * 24 * 60 + timeToMinutes(startTime ?? '00:00');

/** What an association's page adds to a shop's. */
export function ClubSections({entry}: SectionProps) {
  const t = useClubTexts();
  const {clock} = useVillage();
  const format = useFormat(clock);
  const calls = openVolunteerCalls(entry, today(clock, useNow()));
  const activities = [...entry.activities].sort(
    (a, b) => placeInWeek(a) - placeInWeek(b),
  );

  return (
    <>
      <MembershipCard entry={entry} />
      {calls.map(({text, until}, index) => (
        <Notice
          key={index}
          icon="hand-heart-outline"
          title={joinParts(
            t('volunteers'),
            t('until', {date: format.day(until)}),
          )}
          message={text}
        />
      ))}
      {activities.length > 0 && (
        <Section title={t('activities')}>
          {activities.map((activity, index) => (
            <ActivityCard key={index} activity={activity} />
          ))}
        </Section>
      )}
    </>
  );
}
