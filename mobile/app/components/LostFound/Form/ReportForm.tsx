import {
  canBeDroppedOff,
  type LostFound,
} from '@village/contract/lostfound/report';
import {lostFoundSchema} from '@village/contract/lostfound/schemas';
import {today} from '@village/contract/time/clock';
import {useWatch} from 'react-hook-form';

import {FormScreen} from '../../../common/forms/FormScreen';
import {useNow} from '../../../common/useNow';
import {useVillage} from '../../../common/useVillage';
import {useReportFormTexts} from '../../../locales/reportForm';
import {ChoiceField} from '../../../ui/fields/ChoiceField';
import {DayField} from '../../../ui/fields/DayField';
import {TextField} from '../../../ui/fields/TextField';
import {ContactFields} from '../../Posts/Form/ContactFields';
import {ContentFields} from '../../Posts/Form/ContentFields';
import {usePostForm} from '../../Posts/Form/usePostForm';
import {DetailFields} from './DetailFields';
import {DropOffField} from './DropOffField';
import {reportValuesOf, toReportInput} from './reportValues';

export function ReportForm({report}: {report?: LostFound}) {
  const t = useReportFormTexts();
  const day = today(useVillage().clock, useNow());
  const screen = usePostForm(
    {
      type: 'lostfound',
      post: report,
      schema: lostFoundSchema,
      values: reportValuesOf(report, day),
      toInput: toReportInput,
    },
    t('newTitle'),
  );
  const {control} = screen.form;
  const [kind, category] = useWatch({control, name: ['kind', 'category']});
  const isFoundObject = canBeDroppedOff({kind, category});

  return (
    <FormScreen {...screen}>
      <ChoiceField
        control={control}
        name="kind"
        label={t('kind')}
        options={[
          {value: 'lost', label: t('lost'), icon: 'magnify'},
          {value: 'found', label: t('found'), icon: 'hand-heart-outline'},
        ]}
      />
      <ChoiceField
        control={control}
        name="category"
        label={t('category')}
        options={[
          {value: 'animal', label: t('animal'), icon: 'paw'},
          {value: 'object', label: t('object'), icon: 'key'},
        ]}
      />
      <ContentFields
        type="lostfound"
        control={control}
        examples={{
          title: t(`${category}Title`),
          description: t(`${category}Description`),
        }}
        hints={{
          description: kind === 'found' ? t('keepOneDetail') : undefined,
          photos: category === 'object' ? t('noPapers') : undefined,
        }}
      />
      <TextField
        control={control}
        name="place"
        optional
        label={t('place')}
        placeholder={t('placeExample')}
      />
      <DayField
        control={control}
        name="occurredOn"
        label={t('day')}
        max={day}
      />
      {isFoundObject && <DropOffField control={control} />}
      <DetailFields control={control} category={category} />
      <ContactFields control={control} />
    </FormScreen>
  );
}
