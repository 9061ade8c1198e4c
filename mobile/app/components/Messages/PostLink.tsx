import type {ConversationDetail} from '@village/contract/messages/conversation';
import {StyleSheet, View} from 'react-native';

import {useMessageTexts} from '../../locales/messages';
import {useGo} from '../../navigation/useGo';
import {colors} from '../../styles/theme';
import {Row} from '../../ui/Row';
import {POST_SCREENS} from '../Posts/postTypes';

export function PostLink({conversation}: {conversation: ConversationDetail}) {
  const t = useMessageTexts();
  const go = useGo();
  const {itemType, itemId, itemTitle, itemState, village} = conversation;
  const open = () =>
    go.push(POST_SCREENS[itemType].detail, {id: itemId, slug: village});

  return (
    <View style={styles.bar}>
      <Row
        icon="bulletin-board"
        title={itemTitle}
        subtitle={t(itemState)}
        onPress={itemState === 'gone' ? undefined : open}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {borderBottomWidth: 1, borderBottomColor: colors.hairline},
});
