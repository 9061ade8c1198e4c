import type {FieldValues} from 'react-hook-form';

import {useRole} from '../../auth/useRole';
import {usePublicationTexts} from '../../locales/publications';
import {SelectField} from '../../ui/fields/SelectField';
import type {FieldProps} from '../../ui/fields/useField';
import {useOwnEntryOptions} from '../Directory/useOwnEntryOptions';

/** For those who have a choice: the operator, and a publisher of several entries. */
export function AuthorField<Values extends FieldValues>(
  field: Pick<FieldProps<Values, Values>, 'control' | 'name'>,
) {
  const t = usePublicationTexts();
  const {isOperator, entryIds} = useRole();
  const options = useOwnEntryOptions();

  return (
    (isOperator || entryIds.length > 1) && (
      <SelectField
        {...field}
        label={t('author')}
        options={options}
        noneLabel={isOperator ? t('townHall') : undefined}
        searchable={isOperator}
      />
    )
  );
}
