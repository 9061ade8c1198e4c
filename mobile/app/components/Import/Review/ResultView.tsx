import type {ImportResult} from '@village/contract/imports/imports';
import {FlatList, View} from 'react-native';

import {joinParts} from '../../../common/format';
import {useImportTexts} from '../../../locales/imports';
import {useGo} from '../../../navigation/useGo';
import {layout} from '../../../styles/layout';
import {Button} from '../../../ui/Button';
import {EmptyState} from '../../../ui/EmptyState';
import {Screen} from '../../../ui/Screen';
import {Text} from '../../../ui/Text';

export function ResultView({result}: {result: ImportResult}) {
  const t = useImportTexts();
  const go = useGo();
  const {created, updated, unchanged, skipped, warnings} = result;
  const notes = [...warnings, ...skipped];

  const summary = (
    <View role="status">
      <EmptyState
        icon="check-circle-outline"
        title={t('created', {count: created})}
        message={joinParts(
          updated ? t('updated', {count: updated}) : null,
          unchanged ? t('unchanged', {count: unchanged}) : null,
          skipped.length ? t('skipped', {count: skipped.length}) : null,
        )}
      />
      {notes.length > 0 && (
        <Text variant="section" heading={2}>
          {t('toCheck')}
        </Text>
      )}
    </View>
  );

  return (
    <Screen
      title={t('doneTitle')}
      footer={
        <>
          <Button
            label={t('seeDirectory')}
            onPress={() => go.tab('Directory')}
          />
          <Button
            label={t('finish')}
            variant="outline"
            onPress={() => go.back()}
          />
        </>
      }>
      <FlatList
        data={notes}
        tabIndex={0}
        contentContainerStyle={layout.gutter}
        ListHeaderComponent={summary}
        renderItem={({item: {row, reason}}) => (
          <View>
            <Text variant="label">{t('row', {row})}</Text>
            <Text variant="secondary">{reason}</Text>
          </View>
        )}
      />
    </Screen>
  );
}
