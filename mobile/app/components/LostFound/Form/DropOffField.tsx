import {TOWN_HALL} from '@village/contract/lostfound/report';
import type {Control} from 'react-hook-form';

import {useReportTexts} from '../../../locales/lostFound';
import {useReportFormTexts} from '../../../locales/reportForm';
import {SelectField} from '../../../ui/fields/SelectField';
import {useEntries} from '../../Directory/useEntries';
import type {ReportValues} from './reportValues';

export function DropOffField({control}: {control: Control<ReportValues>}) {
  const t = useReportFormTexts();
  const reports = useReportTexts();
  const entries = useEntries().data?.items ?? [];
  return (
    <SelectField
      control={control}
      name="dropOff"
      label={t('dropOff')}
      noneLabel={t('withMe')}
      options={[
        {value: TOWN_HALL, label: reports('townHall')},
        ...entries
          .filter(entry => entry.dropOffPoint)
          .map(({id, name, address}) => ({
            value: id,
            label: name,
            description: address,
          })),
      ]}
    />
  );
}
