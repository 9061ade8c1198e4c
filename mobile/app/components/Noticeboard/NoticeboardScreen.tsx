import {useNoticeboardTexts} from '../../locales/noticeboard';
import {EmptyState} from '../../ui/EmptyState';
import {Screen} from '../../ui/Screen';

export function NoticeboardScreen() {
  const t = useNoticeboardTexts();
  return (
    <Screen title={t('title')} scroll>
      <EmptyState icon="clipboard-text-outline" title={t('empty')} />
    </Screen>
  );
}
