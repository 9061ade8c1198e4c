import {useConsoleTexts} from '../../locales/console';
import {MenuRows} from '../../navigation/MenuRows';
import {Screen} from '../../ui/Screen';
import {HostingWarnings} from './HostingWarnings';

export function ConsoleScreen() {
  const t = useConsoleTexts();

  return (
    <Screen title={t('title')} ground="backdrop" scroll>
      <HostingWarnings />
      <MenuRows place="console" />
    </Screen>
  );
}
