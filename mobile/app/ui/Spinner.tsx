import {StyleSheet} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';

import {useUiTexts} from '../locales/ui';
import {space} from '../styles/theme';

export function Spinner() {
  const t = useUiTexts();
  return <ActivityIndicator aria-label={t('loading')} style={styles.spinner} />;
}

const styles = StyleSheet.create({spinner: {padding: space.lg}});
