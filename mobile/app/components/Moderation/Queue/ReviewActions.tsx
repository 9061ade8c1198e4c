import type {
  HiddenItem,
  QueuedReport,
} from '@village/contract/moderation/report';
import {useState} from 'react';
import {View} from 'react-native';

import {WriteButton} from '../../../common/WriteButton';
import {useModerationTexts} from '../../../locales/moderation';
import {layout} from '../../../styles/layout';
import {Button} from '../../../ui/Button';
import {ButtonRow} from '../../../ui/ButtonRow';
import {HideSheet} from '../HideSheet';
import {useBarAction} from '../useBarAction';
import {useRestoreAction} from '../useRestoreAction';

interface Props {
  entry: QueuedReport | HiddenItem;
  isWaiting: boolean;
}

export function ReviewActions({entry, isWaiting}: Props) {
  const t = useModerationTexts();
  const [isHiding, setIsHiding] = useState(false);
  const {itemType, itemId} = entry;
  const {hidden, author} = entry.item;
  const restore = useRestoreAction(entry);
  const bar = useBarAction(author?.id ?? '');

  return (
    <View style={layout.stack}>
      <ButtonRow>
        <Button
          variant="outline"
          label={t(hidden ? 'restore' : 'keep')}
          disabled={restore.disabled}
          onPress={restore.onPress}
        />
        {isWaiting && (
          <WriteButton
            label={t(hidden ? 'keepHidden' : 'hide')}
            onPress={() => setIsHiding(true)}
          />
        )}
      </ButtonRow>
      {author && !author.barred && (
        <Button
          variant="text"
          icon={bar.icon}
          label={bar.label}
          disabled={bar.disabled}
          onPress={bar.onPress}
        />
      )}
      {isHiding && (
        <HideSheet
          itemType={itemType}
          itemId={itemId}
          onClose={() => setIsHiding(false)}
        />
      )}
    </View>
  );
}
