import {View} from 'react-native';

import {useHoursEditorTexts} from '../../../locales/hoursEditor';
import {layout} from '../../../styles/layout';
import {Card} from '../../../ui/Card';
import {FieldFrame} from '../../../ui/fields/FieldFrame';
import {TextBox} from '../../../ui/fields/TextBox';
import {Notice} from '../../../ui/Notice';
import {Text} from '../../../ui/Text';
import {TextLink} from '../../../ui/TextLink';
import {RuleLines} from '../RuleLines';
import {GridEditor} from './GridEditor';
import {useHoursEditor} from './useHoursEditor';

interface Props {
  label: string;
  value: string | null;
  onChange: (text: string | null) => void;
  error?: string;
}

export function HoursEditor({label, value, onChange, error}: Props) {
  const t = useHoursEditorTexts();
  const editor = useHoursEditor(value, onChange);
  const {grid, schedule} = editor;

  if (grid) {
    return (
      <FieldFrame label={label} error={error}>
        <View style={layout.stack}>
          <Text variant="secondary">{t('gridHint')}</Text>
          {editor.replaced !== null && (
            <Notice
              message={t('replacing')}
              action={{label: t('restore'), onPress: editor.restore}}
            />
          )}
          <GridEditor grid={grid} onChange={editor.setGrid} />
          {value === null && (
            <TextLink
              label={t('useWords')}
              onPress={() => editor.setWords('')}
            />
          )}
        </View>
      </FieldFrame>
    );
  }

  const wordsHint = t(schedule ? 'understood' : 'shownAsTyped');
  return (
    <View style={layout.stack}>
      {editor.inWords ? (
        <TextBox
          label={label}
          value={value ?? ''}
          onChangeText={editor.setWords}
          placeholder={t('wordsPlaceholder')}
          hint={value ? wordsHint : undefined}
          error={error}
          multiline
        />
      ) : (
        <FieldFrame label={label} error={error}>
          <Notice message={t('beyondGrid')} />
        </FieldFrame>
      )}
      {schedule && (
        <Card>
          <RuleLines rules={schedule.rules} />
        </Card>
      )}
      <TextLink label={t('useGrid')} onPress={editor.startGrid} />
    </View>
  );
}
