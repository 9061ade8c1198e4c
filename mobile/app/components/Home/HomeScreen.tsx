import {useHomeTexts} from '../../locales/home';
import {EmptyState} from '../../ui/EmptyState';
import {Screen} from '../../ui/Screen';

export function HomeScreen() {
  const t = useHomeTexts();
  return (
    <Screen title={t('title')} scroll>
      <EmptyState icon="home-outline" title={t('empty')} />
    </Screen>
  );
}
