import {
  COLOURS,
  COLOURS_BY_CATEGORY,
  SUBJECTS,
  SUBJECTS_BY_CATEGORY,
} from '@village/contract/lostfound/details';
import type {ReportCategory} from '@village/contract/lostfound/report';
import {useState} from 'react';
import {useWatch, type Control} from 'react-hook-form';

import {useReportFormTexts} from '../../../locales/reportForm';
import {useLanguage} from '../../../locales/useLanguage';
import {Button} from '../../../ui/Button';
import {ChoiceField} from '../../../ui/fields/ChoiceField';
import {MultiChoiceField} from '../../../ui/fields/MultiChoiceField';
import {TextField} from '../../../ui/fields/TextField';
import {optionsOf} from '../../Posts/Form/optionsOf';
import type {ReportValues} from './reportValues';

interface Props {
  control: Control<ReportValues>;
  category: ReportCategory;
}

/** Folded until asked for or filled in: the server reads most of these from the text. */
export function DetailFields({control, category}: Props) {
  const t = useReportFormTexts();
  const language = useLanguage();
  const [subject, colours, chip] = useWatch({
    control,
    name: ['subject', 'colours', 'chip'],
  });
  const [isOpen, setIsOpen] = useState(false);
  if (!isOpen && (subject || colours.length > 0 || chip)) {
    setIsOpen(true);
  }

  if (!isOpen) {
    return (
      <Button
        variant="outline"
        icon="plus"
        label={t(`${category}Details`)}
        onPress={() => setIsOpen(true)}
      />
    );
  }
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
