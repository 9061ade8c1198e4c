import {useScrollToTop} from '@react-navigation/native';
import {useRef} from 'react';
import type {ScrollView} from 'react-native';

import {ReadingView} from '../../common/ReadingView';
import {usePullToRefresh} from '../../common/usePullToRefresh';
import {useVillage} from '../../common/useVillage';
import {useHomeTexts} from '../../locales/home';
import {useGo} from '../../navigation/useGo';
import {useRead} from '../../services/api/useRead';
import {colors} from '../../styles/theme';
import {Icon} from '../../ui/Icon';
import {IconButton} from '../../ui/IconButton';
import {Screen} from '../../ui/Screen';
import {SearchButton} from '../../ui/SearchButton';
import {Bell} from '../Notifications/Bell';
import {HomeSections} from './HomeSections';
import {Shortcuts} from './Shortcuts';

export function HomeScreen() {
  const t = useHomeTexts();
  const go = useGo();
  const {name} = useVillage();
  const reading = useRead('GET /villages/:slug/home');
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);

  return (
    <Screen
      title={name}
      leading={<Icon name="home-group" size={28} color={colors.accent} />}
      actions={
        <>
          <IconButton
            icon="earth"
            label={t('network')}
            onPress={() => go.push('Network')}
          />
          <Bell />
        </>
      }
      scroll
      scrollRef={scrollRef}
      refreshControl={usePullToRefresh(reading.refresh)}>
      <SearchButton
        placeholder={t('search')}
        onPress={() => go.tab('Directory', {focus: '1'})}
      />
      <Shortcuts />
      <ReadingView reading={reading}>
        {home => <HomeSections home={home} />}
      </ReadingView>
    </Screen>
  );
}
