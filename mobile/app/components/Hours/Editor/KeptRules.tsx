import type {Rule} from '@village/contract/hours/schedule';

import {useHoursEditorTexts} from '../../../locales/hoursEditor';
import {IconButton} from '../../../ui/IconButton';
import {Row} from '../../../ui/Row';
import {RowGroup} from '../../../ui/RowGroup';
import {describeRule} from '../describeRules';
import {useWording} from '../wording';

interface Props {
  rules: Rule[];
  onChange: (rules: Rule[]) => void;
}

/** Rules that the grid cannot edit: they stay until they are removed. */
export function KeptRules({rules, onChange}: Props) {
  const t = useHoursEditorTexts();
  const wording = useWording();
  return (
    <RowGroup title={t('exceptions')}>
      {rules.map((rule, index) => {
        const {label, value} = describeRule(rule, wording);
        return (
          <Row
            key={index}
            title={label}
            subtitle={value}
            action={
              <IconButton
                icon="trash-can-outline"
                tone="muted"
                label={t('removeException', {days: label})}
                onPress={() => onChange(rules.filter(other => other !== rule))}
              />
            }
          />
        );
      })}
    </RowGroup>
  );
}
