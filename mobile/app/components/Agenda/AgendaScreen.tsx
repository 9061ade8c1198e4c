import {useAgendaTexts} from '../../locales/agenda';
import {EmptyState} from '../../ui/EmptyState';
import {Screen} from '../../ui/Screen';

export function AgendaScreen() {
  const t = useAgendaTexts();
  return (
    <Screen title={t('title')} scroll>
      <EmptyState icon="calendar-month-outline" title={t('empty')} />
    </Screen>
  );
}
