import type {Message} from '@village/contract/messages/conversation';
import {StyleSheet, View} from 'react-native';

import {joinParts} from '../../common/format';
import {useFormat} from '../../common/useFormat';
import {useVillage} from '../../common/useVillage';
import {useMessageTexts} from '../../locales/messages';
import {colors, radius, sizes, space} from '../../styles/theme';
import {IconButton} from '../../ui/IconButton';
import {Text} from '../../ui/Text';

interface Props {
  message: Message;
  isOwn: boolean;
  onReport(): void;
}

export function Bubble({message, isOwn, onReport}: Props) {
  const t = useMessageTexts();
  const format = useFormat(useVillage().clock);
  const {body, hidden, createdAt} = message;

  return (
    <View style={[styles.line, isOwn && styles.ownLine]}>
      <View style={[styles.bubble, isOwn ? styles.own : styles.received]}>
        {body !== '' && (
          <Text tone="title" selectable>
            {body}
          </Text>
        )}
        <Text variant="caption" tone="body">
          {joinParts(format.dateTime(createdAt), hidden && t('hidden'))}
        </Text>
      </View>
      {!isOwn && !hidden && (
        <IconButton
          icon="flag-outline"
          tone="muted"
          label={t('report')}
          onPress={onReport}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {flexDirection: 'row', alignItems: 'center'},
  ownLine: {justifyContent: 'flex-end', paddingLeft: sizes.target},
  bubble: {
    flexShrink: 1,
    gap: space.xs,
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.detail,
  },
  own: {backgroundColor: colors.tintStrong, borderBottomRightRadius: space.xs},
  received: {backgroundColor: colors.chip, borderBottomLeftRadius: space.xs},
});
