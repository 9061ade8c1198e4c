import {
  COLOURS,
  COLOURS_BY_CATEGORY,
  SUBJECTS,
  SUBJECTS_BY_CATEGORY,
} from '@village/contract/lostfound/details';
import type {ReportCategory} from '@village/contract/lostfound/report';
import type {Control} from 'react-hook-form';

import {useReportFormTexts} from '../../../locales/reportForm';
import {useLanguage} from '../../../locales/useLanguage';
import {ChoiceField} from '../../../ui/fields/ChoiceField';
import {MultiChoiceField} from '../../../ui/fields/MultiChoiceField';
import {TextField} from '../../../ui/fields/TextField';
import {optionsOf} from '../../Posts/Form/optionsOf';
import type {ReportValues} from './reportValues';

interface Props {
  control: Control<ReportValues>;
  category: ReportCategory;
}

export function DetailFields({control, category}: Props) {
  const t = useReportFormTexts();
  const language = useLanguage();
  return (
    <>
      <ChoiceField
        control={control}
        name="subject"
        optional
        label={t(`${category}Subject`)}
        options={optionsOf(SUBJECTS, SUBJECTS_BY_CATEGORY[category], language)}
      />
      <MultiChoiceField
        control={control}
        name="colours"
        optional
        label={t('colours')}
        options={COLOURS_BY_CATEGORY[category].map(value => ({
          value,
          label: COLOURS[value].label[language],
        }))}
      />
      {category === 'animal' && (
        <TextField
          control={control}
          name="chip"
          kind="code"
          optional
          label={t('chip')}
          hint={t('chipHint')}
        />
      )}
    </>
  );
}
