import {useDirectoryTexts} from '../../locales/directory';
import {EmptyState} from '../../ui/EmptyState';
import {Screen} from '../../ui/Screen';

export function DirectoryScreen() {
  const t = useDirectoryTexts();
  return (
    <Screen title={t('title')} scroll>
      <EmptyState icon="storefront-outline" title={t('empty')} />
    </Screen>
  );
}
