import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';

import {chooseHome, useHomeSlug} from '../../common/homeVillage';
import {LoadingScreen} from '../../navigation/LoadingScreen';
import {useGo} from '../../navigation/useGo';
import {usePages} from '../../services/api/usePages';
import {ChooseVillageScreen} from './ChooseVillageScreen';

/** With no home village yet: takes the server's only one, or else asks. */
export function StartScreen() {
  const go = useGo();
  const home = useHomeSlug();
  const isFocused = useIsFocused();
  const {data, isLoading} = usePages('GET /villages', {save: false});
  const slug = home ?? (data?.items.length === 1 ? data.items[0]?.slug : null);

  useEffect(() => {
    if (slug && isFocused) {
      chooseHome(slug);
      go.home();
    }
  }, [go, isFocused, slug]);

  return isLoading || slug ? <LoadingScreen /> : <ChooseVillageScreen />;
}
