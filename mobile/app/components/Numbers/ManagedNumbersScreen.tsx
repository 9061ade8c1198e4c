import {missingNationalNumbers} from '@village/contract/numbers/national';
import type {ImportantNumber} from '@village/contract/numbers/number';

import {WriteFab} from '../../common/WriteFab';
import {useNumberTexts} from '../../locales/numbers';
import {useGo} from '../../navigation/useGo';
import {useRead} from '../../services/api/useRead';
import {useWrite} from '../../services/api/useWrite';
import {Button} from '../../ui/Button';
import {EmptyState} from '../../ui/EmptyState';
import {IconButton} from '../../ui/IconButton';
import {Screen} from '../../ui/Screen';
import {NumberCard} from './NumberCard';
import {NumberGroups} from './NumberGroups';

export function ManagedNumbersScreen() {
  const t = useNumberTexts();
  const go = useGo();
  const numbers = useRead('GET /villages/:slug/numbers');
  const addNational = useWrite('POST /villages/:slug/national-numbers');
  const reorder = useWrite('PUT /villages/:slug/number-order');
  const lacksNational =
    numbers.data && missingNationalNumbers(numbers.data.items).length > 0;

  function moveUp(index: number, group: ImportantNumber[]) {
    const ids = group.map(number => number.id);
    ids.splice(index - 1, 0, ...ids.splice(index, 1));
    reorder.send({body: {ids}});
  }

  return (
    <Screen
      title={t('title')}
      fab={<WriteFab label={t('add')} onPress={() => go.push('NumberForm')} />}>
      <NumberGroups
        reading={numbers}
        aboveFab
        empty={
          <EmptyState
            icon="phone-alert-outline"
            title={t('empty')}
            message={t('emptyHintOperator')}
          />
        }
        footer={
          lacksNational && (
            <Button
              label={t('addNational')}
              variant="outline"
              disabled={addNational.disabled}
              onPress={() => addNational.send()}
            />
          )
        }>
        {(number, index, group) => (
          <NumberCard
            key={number.id}
            number={number}
            onPress={() => go.push('NumberForm', {id: number.id})}
            action={
              index > 0 && (
                <IconButton
                  icon="arrow-up"
                  label={t('moveUp', {label: number.label})}
                  disabled={reorder.disabled}
                  onPress={() => moveUp(index, group)}
                />
              )
            }
          />
        )}
      </NumberGroups>
    </Screen>
  );
}
