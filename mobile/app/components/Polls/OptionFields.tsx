import {
  MAX_OPTIONS,
  MIN_OPTIONS,
  type PollInput,
} from '@village/contract/polls/poll';
import {useFieldArray, type Control} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';

import {usePollTexts} from '../../locales/polls';
import {layout} from '../../styles/layout';
import {space} from '../../styles/theme';
import {Button} from '../../ui/Button';
import {TextField} from '../../ui/fields/TextField';
import {IconButton} from '../../ui/IconButton';
import {Notice} from '../../ui/Notice';

interface Props {
  control: Control<PollInput>;
  locked: boolean;
}

export function OptionFields({control, locked}: Props) {
  const t = usePollTexts();
  const {fields, append, remove} = useFieldArray({control, name: 'options'});

  return (
    <>
      {locked && <Notice message={t('locked')} />}
      {fields.map(({id}, index) => (
        <View key={id} style={[layout.row, styles.option]}>
          <View style={layout.fill}>
            <TextField
              control={control}
              name={`options.${index}.label`}
              label={t('option', {position: index + 1})}
              disabled={locked}
            />
          </View>
          {!locked && fields.length > MIN_OPTIONS && (
            <IconButton
              style={styles.remove}
              icon="close"
              label={t('removeOption', {position: index + 1})}
              onPress={() => remove(index)}
            />
          )}
        </View>
      ))}
      {!locked && fields.length < MAX_OPTIONS && (
        <Button
          label={t('addOption')}
          icon="plus"
          variant="text"
          onPress={() => append({label: ''})}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  option: {alignItems: 'flex-start'},
  // Level with the box, under its label.
  remove: {marginTop: space.xl},
});
