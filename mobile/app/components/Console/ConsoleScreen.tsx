import {useVillage} from '../../common/useVillage';
import {useConsoleTexts} from '../../locales/console';
import {MenuRows} from '../../navigation/MenuRows';
import {Screen} from '../../ui/Screen';
import {HostingWarnings} from './HostingWarnings';

export function ConsoleScreen() {
  const t = useConsoleTexts();
  const village = useVillage();

  return (
    <Screen title={t('title')} ground="backdrop" scroll>
      <HostingWarnings />
      <MenuRows
        place="console"
        title={t('queues')}
        only={({queue}) => !!queue}
      />
      <MenuRows
        place="console"
        title={t('tools', {village: village.name})}
        only={({queue}) => !queue}
      />
    </Screen>
  );
}
