import {useRole} from '../../auth/useRole';
import {useVillage} from '../../common/useVillage';
import {WriteButton} from '../../common/WriteButton';
import {useVillageTexts} from '../../locales/village';
import {useGo} from '../../navigation/useGo';
import {Card} from '../../ui/Card';
import {Screen} from '../../ui/Screen';
import {Section} from '../../ui/Section';
import {Text} from '../../ui/Text';
import {Thumb} from '../../ui/Thumb';
import {TownHallCard} from './TownHallCard';

export function AboutScreen() {
  const t = useVillageTexts();
  const go = useGo();
  const village = useVillage();
  const {isOperator} = useRole();

  return (
    <Screen title={village.name} ground="backdrop" scroll>
      <Thumb icon="home-group" url={village.pictureUrl} size="banner" />
      {village.welcome ? (
        <Card variant="detail">
          <Text>{village.welcome}</Text>
        </Card>
      ) : null}
      <Section title={t('townHall')}>
        <TownHallCard village={village} />
      </Section>
      {isOperator && (
        <WriteButton
          variant="outline"
          icon="pencil-outline"
          label={t('edit')}
          onPress={() => go.push('VillageForm')}
        />
      )}
    </Screen>
  );
}
