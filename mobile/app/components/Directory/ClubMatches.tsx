import {
  activitiesFor,
  activitiesNamedIn,
  isWishing,
  openVolunteerCalls,
} from '@village/contract/directory/activityFinder';
import type {Entry} from '@village/contract/directory/entry';
import {today} from '@village/contract/time/clock';

import {useNow} from '../../common/useNow';
import {useVillage} from '../../common/useVillage';
import {useFinderTexts} from '../../locales/finder';
import {Excerpt} from '../../ui/Excerpt';
import {Text} from '../../ui/Text';
import type {Filters} from './filters';
import {useActivityWords} from './useActivityWords';

const MOST_ACTIVITIES = 2;

interface Props {
  entry: Entry;
  filters: Filters;
}

/** On a club's card: the activities and the call that the filters matched. */
export function ClubMatches({entry, filters}: Props) {
  const t = useFinderTexts();
  const words = useActivityWords();
  const day = today(useVillage().clock, useNow());
  const [call] = openVolunteerCalls(entry, day);
  const suitable = activitiesFor(entry, filters);
  const named = activitiesNamedIn(suitable, filters.query);
  const matches = named.length === 0 && isWishing(filters) ? suitable : named;

  return (
    <>
      {matches.slice(0, MOST_ACTIVITIES).map((activity, index) => (
        <Text key={index} variant="label" tone="accent">
          {words.summary(activity)}
        </Text>
      ))}
      {matches.length > MOST_ACTIVITIES && (
        <Text variant="secondary">
          {t('more', {count: matches.length - MOST_ACTIVITIES})}
        </Text>
      )}
      {call && (
        <Excerpt variant="label" tone="success">
          {filters.volunteers ? call.text : t('volunteers')}
        </Excerpt>
      )}
    </>
  );
}
