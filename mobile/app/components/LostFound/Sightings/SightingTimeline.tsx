import {ReadingView} from '../../../common/ReadingView';
import {useSightingTexts} from '../../../locales/sightings';
import {usePages} from '../../../services/api/usePages';
import {Button} from '../../../ui/Button';
import {Section} from '../../../ui/Section';
import {SightingCard} from './SightingCard';

export function SightingTimeline({reportId}: {reportId: string}) {
  const t = useSightingTexts();
  const reading = usePages('GET /villages/:slug/lostfound/:id/sightings', {
    params: {id: reportId},
  });
  return (
    <Section title={t('timeline')}>
      <ReadingView reading={reading}>
        {({items}) =>
          items.map(sighting => (
            <SightingCard key={sighting.id} sighting={sighting} />
          ))
        }
      </ReadingView>
      {reading.loadMore && (
        <Button
          variant="text"
          label={t('earlier')}
          onPress={reading.loadMore}
        />
      )}
    </Section>
  );
}
