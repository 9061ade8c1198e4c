import {WriteButton} from '../../../common/WriteButton';
import {useNeighbourTexts} from '../../../locales/neighbours';
import {useGo} from '../../../navigation/useGo';
import {useRead} from '../../../services/api/useRead';
import {Section} from '../../../ui/Section';
import {Text} from '../../../ui/Text';
import {useVillageWords} from '../useVillageWords';
import {VillageCard} from '../VillageCard';

export function OutsideVillages() {
  const t = useNeighbourTexts();
  const go = useGo();
  const words = useVillageWords();
  const villages = useRead('GET /villages/:slug/network').data?.outside ?? [];

  return (
    <Section title={t('outside')}>
      <Text variant="secondary">{t('outsideHint')}</Text>
      {villages.map(village => (
        <VillageCard
          key={village.id}
          village={village}
          subtitle={words.whereabouts(village)}
          trailingIcon="pencil-outline"
          onPress={() => go.push('OutsideVillageForm', {id: village.id})}
        />
      ))}
      <WriteButton
        label={t('addOutside')}
        icon="plus"
        variant="outline"
        onPress={() => go.push('OutsideVillageForm')}
      />
    </Section>
  );
}
