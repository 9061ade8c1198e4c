import {useScrollToTop} from '@react-navigation/native';
import {useRef} from 'react';
import type {ScrollView} from 'react-native';

import {useFreshUser} from '../../auth/useFreshUser';
import {useMoreTexts} from '../../locales/more';
import {MenuRows} from '../../navigation/MenuRows';
import {useGo} from '../../navigation/useGo';
import {Screen} from '../../ui/Screen';
import {Thumb} from '../../ui/Thumb';
import {ThumbCard} from '../../ui/ThumbCard';

export function MoreScreen() {
  const t = useMoreTexts();
  const go = useGo();
  const user = useFreshUser();
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);

  return (
    <Screen title={t('title')} ground="backdrop" scroll scrollRef={scrollRef}>
      <ThumbCard
        title={t('account')}
        subtitle={user?.displayName ?? t('guest')}
        thumb={<Thumb icon="account-outline" />}
        trailingIcon="chevron-right"
        onPress={() => go.push('Account')}
      />
      <MenuRows place="more" />
    </Screen>
  );
}
