import {useConsoleTexts} from '../../locales/console';
import {MenuRows} from '../../navigation/MenuRows';
import {Screen} from '../../ui/Screen';
import {FirstSteps} from './FirstSteps';
import {HostingWarnings} from './HostingWarnings';

export function ConsoleScreen() {
  const t = useConsoleTexts();

  return (
    <Screen title={t('title')} ground="backdrop" scroll>
      <FirstSteps />
      <HostingWarnings />
      <MenuRows place="console" />
    </Screen>
  );
}
