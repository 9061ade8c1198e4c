import {useUpkeepTexts} from '../../locales/upkeep';
import {useRead} from '../../services/api/useRead';
import {Section} from '../../ui/Section';
import {CorrectionCard} from './CorrectionCard';

export function EntryCorrections({entryId}: {entryId: string}) {
  const t = useUpkeepTexts();
  const {data} = useRead('GET /villages/:slug/corrections', {query: {entryId}});
  if (!data?.items.length) {
    return null;
  }
  return (
    <Section title={t('corrections')}>
      {data.items.map(correction => (
        <CorrectionCard key={correction.id} correction={correction} />
      ))}
    </Section>
  );
}
