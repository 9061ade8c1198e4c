import {today} from '@village/contract/time/clock';

import {ReadingScreen} from '../../common/ReadingScreen';
import {useFormat} from '../../common/useFormat';
import {useVillage} from '../../common/useVillage';
import {WriteButton} from '../../common/WriteButton';
import {useClubTexts} from '../../locales/clubs';
import type {ScreenProps} from '../../navigation/feature';
import {useGo} from '../../navigation/useGo';
import {EditableCard} from '../../ui/EditableCard';
import {Section} from '../../ui/Section';
import {Text} from '../../ui/Text';
import {useEntry} from '../Directory/useEntry';
import {ActivityCard} from './ActivityCard';
import {MembershipCard} from './MembershipCard';

/** Where a club's publishers edit what it offers. */
export function ClubPageScreen({entryId}: ScreenProps<'ClubPage'>) {
  const t = useClubTexts();
  const go = useGo();
  const {clock} = useVillage();
  const format = useFormat(clock);

  return (
    <ReadingScreen
      reading={useEntry(entryId)}
      title={t('clubPage')}
      ground="backdrop">
      {entry => (
        <>
          <Section title={t('activities')}>
            <Text variant="secondary">{t('activitiesHint')}</Text>
            {entry.activities.map((activity, index) => (
              <ActivityCard
                key={index}
                activity={activity}
                onPress={() =>
                  go.push('ActivityForm', {entryId, index: String(index)})
                }
              />
            ))}
            <WriteButton
              label={t('addActivity')}
              icon="plus"
              onPress={() => go.push('ActivityForm', {entryId})}
            />
          </Section>
          <Section title={t('volunteers')}>
            {entry.volunteerCalls.map(({text, until}, index) => (
              <EditableCard
                key={index}
                onPress={() =>
                  go.push('VolunteerCallForm', {entryId, index: String(index)})
                }>
                <Text tone="title">{text}</Text>
                <Text variant="secondary">
                  {t(until < today(clock) ? 'ended' : 'until', {
                    date: format.day(until),
                  })}
                </Text>
              </EditableCard>
            ))}
            <WriteButton
              label={t('addCall')}
              icon="hand-heart-outline"
              variant="outline"
              onPress={() => go.push('VolunteerCallForm', {entryId})}
            />
          </Section>
          <Section title={t('membership')}>
            <MembershipCard entry={entry} />
            <WriteButton
              label={t('editMembership')}
              icon="pencil-outline"
              variant="outline"
              onPress={() => go.push('MembershipForm', {entryId})}
            />
          </Section>
        </>
      )}
    </ReadingScreen>
  );
}
