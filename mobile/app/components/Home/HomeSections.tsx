import type {Home} from '@village/contract/home/home';

import {useRole} from '../../auth/useRole';
import {useIsOffline} from '../../common/useIsOffline';
import {useHomeTexts} from '../../locales/home';
import {useGo} from '../../navigation/useGo';
import {EmptyState} from '../../ui/EmptyState';
import {Section} from '../../ui/Section';
import {EventCard} from '../Agenda/EventCard';
import {AnnouncementCard} from '../Announcements/AnnouncementCard';
import {DealCard} from '../Deals/DealCard';
import {ReportRail} from '../LostFound/ReportRail';
import {PermissionCard} from '../Notifications/PermissionCard';
import {PollCard} from '../Polls/PollCard';
import {useCurrentHome} from './useCurrentHome';

export function HomeSections({home}: {home: Home}) {
  const t = useHomeTexts();
  const go = useGo();
  const {canPublish} = useRole();
  const {announcements, reports, events, deals, polls, isEmpty} =
    useCurrentHome(home);
  const seeAll = (onPress: () => void) => ({label: t('seeAll'), onPress});
  const post = {
    label: t('firstAnnouncement'),
    disabled: useIsOffline(),
    onPress: () => go.push('AnnouncementForm'),
  };

  return (
    <>
      {isEmpty && (
        <EmptyState
          icon="home-outline"
          title={t('empty')}
          message={t('emptyHint')}
          action={canPublish ? post : undefined}
        />
      )}
      {announcements.length > 0 && (
        <Section
          title={t('news')}
          action={seeAll(() => go.push('Announcements'))}>
          {announcements.map(announcement => (
            <AnnouncementCard
              key={announcement.id}
              announcement={announcement}
            />
          ))}
        </Section>
      )}
      {reports.length > 0 && (
        <Section
          title={t('lostFound')}
          action={seeAll(() => go.tab('Noticeboard', {section: 'lostfound'}))}>
          <ReportRail reports={reports} />
        </Section>
      )}
      <PermissionCard />
      {events.length > 0 && (
        <Section
          title={t('comingUp')}
          action={{
            label: t('agenda'),
            onPress: () => go.tab('Agenda', {when: 'upcoming'}),
          }}>
          {events.map(event => (
            <EventCard key={event.id} event={event} />
          ))}
        </Section>
      )}
      {deals.length > 0 && (
        <Section title={t('deals')} action={seeAll(() => go.push('Deals'))}>
          {deals.map(deal => (
            <DealCard key={deal.id} deal={deal} />
          ))}
        </Section>
      )}
      {polls.map(poll => (
        <Section key={poll.id} title={t('poll')}>
          <PollCard poll={poll} />
        </Section>
      ))}
    </>
  );
}
