import {useState} from 'react';

import {MapToggle} from '../../common/MapToggle';
import {useNetworkTexts} from '../../locales/network';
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
        <MapToggle
          isMap={showsMap}
          label={t(showsMap ? 'list' : 'map')}
          onChange={setShowsMap}
        />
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
