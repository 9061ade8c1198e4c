import type {LostFound} from '@village/contract/lostfound/report';

import {ReadingView} from '../../../common/ReadingView';
import {useReportTexts} from '../../../locales/lostFound';
import {useRead} from '../../../services/api/useRead';
import {Notice} from '../../../ui/Notice';
import {Section} from '../../../ui/Section';
import {useCurrentPosts} from '../../Posts/useCurrentPosts';
import {MatchCard} from './MatchCard';

export function Matches({report: {id, kind}}: {report: LostFound}) {
  const t = useReportTexts();
  const reading = useRead('GET /villages/:slug/lostfound/:id/matches', {
    params: {id},
  });
  const matches = useCurrentPosts(reading.data?.items);

  if (matches.length === 0) {
    return (
      <ReadingView reading={reading}>
        {() => <Notice icon="magnify" message={t('noMatches')} />}
      </ReadingView>
    );
  }
  return (
    <Section title={t(`${kind}Matches`)}>
      {matches.map(match => (
        <MatchCard key={match.id} reportId={id} match={match} />
      ))}
    </Section>
  );
}
