import {useState} from 'react';

import {useNetworkTexts} from '../../locales/network';
import {canShowMap} from '../../services/device/mapSupport';
import {IconButton} from '../../ui/IconButton';
import {Screen} from '../../ui/Screen';
import {SearchField} from '../../ui/SearchField';
import {NetworkList} from './NetworkList';
import {NetworkMap} from './NetworkMap';
import {useNetwork} from './useNetwork';

export function NetworkScreen() {
  const t = useNetworkTexts();
  const [typed, setTyped] = useState('');
  const [showsMap, setShowsMap] = useState(false);
  const network = useNetwork(typed);

  return (
    <Screen
      title={t('title')}
      actions={
        canShowMap && (
          <IconButton
            icon={showsMap ? 'format-list-bulleted' : 'map-outline'}
            label={t(showsMap ? 'list' : 'map')}
            onPress={() => setShowsMap(!showsMap)}
          />
        )
      }
      header={
        <SearchField
          value={typed}
          onChangeText={setTyped}
          placeholder={t('search')}
        />
      }>
      {showsMap ? (
        <NetworkMap network={network} />
      ) : (
        <NetworkList network={network} isSearch={typed.trim() !== ''} />
      )}
    </Screen>
  );
}
