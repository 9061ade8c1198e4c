import {CATEGORIES} from '@village/contract/directory/categories';
import {FIELD_LABELS} from '@village/contract/imports/fieldLabels';
import type {PreviewRow} from '@village/contract/imports/imports';
import {formatPhone} from '@village/contract/validation/phone';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import {joinParts} from '../../../common/format';
import {useReviewTexts} from '../../../locales/importReview';
import {useImportTexts} from '../../../locales/imports';
import {useLanguage} from '../../../locales/useLanguage';
import {layout} from '../../../styles/layout';
import {radius, space} from '../../../styles/theme';
import {Card} from '../../../ui/Card';
import {Icon} from '../../../ui/Icon';
import {Text} from '../../../ui/Text';
import {Touchable} from '../../../ui/Touchable';
import {isTickable} from './rowFilters';
import type {Ticks} from './useTicks';

interface Props {
  row: PreviewRow;
  isTicked: boolean;
  onTick: Ticks['setTicked'];
}

export const RowCard = memo(({row, isTicked, onTick}: Props) => {
  const t = useReviewTexts();
  const place = joinParts(row.sheet, useImportTexts()('row', {row: row.row}));
  const language = useLanguage();
  const canTick = isTickable(row);
  const isGoingIn = canTick && isTicked;

  const fields = row.changes.map(field => FIELD_LABELS[field][language]);
  const fate = {
    create: t(row.kind === 'merchant' ? 'newMerchant' : 'newAssociation'),
    update: t('update', {fields: fields.join(', ').toLowerCase()}),
    unchanged: t('unchanged'),
    skip: t('skip'),
  }[row.action];
  const details = joinParts(
    row.category && CATEGORIES[row.category].label[language],
    row.address,
    row.phone && formatPhone(row.phone).replace(/ /g, '\u00a0'),
    row.reason,
  );
  const box = isTicked ? 'checkbox-marked' : 'checkbox-blank-outline';
  const mark = row.action === 'skip' ? 'cancel' : 'equal';

  const content = (
    <>
      <Icon name={canTick ? box : mark} tone={isGoingIn ? 'accent' : 'muted'} />
      <View style={[layout.fill, styles.words]}>
        <Text variant="strong" tone={isGoingIn ? 'title' : 'muted'}>
          {row.name || t('noName')}
        </Text>
        {details ? <Text variant="secondary">{details}</Text> : null}
        <Text variant="secondary" tone="muted">
          <Text variant="label" tone={isGoingIn ? 'success' : 'muted'}>
            {canTick && !isTicked ? t('unticked') : fate}
          </Text>
          {` · ${place}`}
        </Text>
        {row.warnings.map((warning, index) => (
          <Text key={index} variant="secondary" tone="accent">
            {warning}
          </Text>
        ))}
      </View>
    </>
  );

  return (
    <Card variant="bare">
      {canTick ? (
        <Touchable
          role="checkbox"
          aria-checked={isTicked}
          onPress={() => onTick([row.index], !isTicked)}
          style={styles.line}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.line}>{content}</View>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.card,
  },
  words: {gap: 2},
});
