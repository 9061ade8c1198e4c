import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';

import {chooseHome, useHomeSlug} from '../common/homeVillage';
import {useRead} from '../services/api/useRead';

/** With no home village yet, the first whose tabs are looked at becomes it. */
export function useAdoptHome(slug: string): void {
  const hasHome = useHomeSlug() !== null;
  const isFocused = useIsFocused();
  const {data: village} = useRead('GET /villages/:slug', {
    params: {slug},
    skip: hasHome || !isFocused,
  });

  useEffect(() => {
    if (village) {
      chooseHome(village.slug);
    }
  }, [village]);
}
