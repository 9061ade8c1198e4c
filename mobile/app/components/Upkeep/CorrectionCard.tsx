import {fieldsOf, type Correction} from '@village/contract/upkeep/correction';
import {View} from 'react-native';

import {joinParts} from '../../common/format';
import {useFormat} from '../../common/useFormat';
import {useNow} from '../../common/useNow';
import {useVillage} from '../../common/useVillage';
import {useUpkeepTexts} from '../../locales/upkeep';
import {useGo} from '../../navigation/useGo';
import {useWrite} from '../../services/api/useWrite';
import {layout} from '../../styles/layout';
import {Button} from '../../ui/Button';
import {ButtonRow} from '../../ui/ButtonRow';
import {Card} from '../../ui/Card';
import {showToast} from '../../ui/showToast';
import {Text} from '../../ui/Text';
import {TextLink} from '../../ui/TextLink';
import {FieldChange} from './FieldChange';

interface Props {
  correction: Correction;
  /** For a list that mixes entries. */
  namesEntry?: boolean;
}

export function CorrectionCard({correction, namesEntry}: Props) {
  const t = useUpkeepTexts();
  const go = useGo();
  const format = useFormat(useVillage().clock);
  const now = useNow();
  const accepting = useWrite('POST /villages/:slug/corrections/:id/accept', {
    onDone: () => showToast(t('accepted'), {tone: 'success'}),
  });
  const declining = useWrite('DELETE /villages/:slug/corrections/:id', {
    onDone: () => showToast(t('declined')),
  });
  const {id, entryId, entryName, authorName, note} = correction;
  const fields = fieldsOf(correction.changes);
  const disabled = accepting.disabled || declining.disabled;

  return (
    <Card style={layout.stack}>
      <View>
        {namesEntry && (
          <View style={layout.spread}>
            <Text variant="strong" heading={2} style={layout.shrink}>
              {entryName}
            </Text>
            <TextLink
              label={t('seeEntry')}
              onPress={() => go.push('Entry', {id: entryId})}
            />
          </View>
        )}
        <Text variant="secondary" tone="muted">
          {joinParts(
            t('suggestedBy', {name: authorName}),
            format.ago(correction.createdAt, now),
          )}
        </Text>
      </View>
      {fields.map(field => (
        <FieldChange key={field} field={field} correction={correction} />
      ))}
      {note ? <Text selectable>{note}</Text> : null}
      <ButtonRow>
        <Button
          variant="outline"
          label={t('decline')}
          disabled={disabled}
          loading={declining.isSending}
          onPress={() => declining.send({params: {id}})}
        />
        <Button
          label={t(fields.length > 0 ? 'accept' : 'dealtWith')}
          disabled={disabled}
          loading={accepting.isSending}
          onPress={() => accepting.send({params: {id}})}
        />
      </ButtonRow>
    </Card>
  );
}
