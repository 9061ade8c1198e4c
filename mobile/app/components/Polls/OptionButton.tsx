import type {PollOption} from '@village/contract/polls/poll';
import {StyleSheet, View} from 'react-native';

import {joinParts} from '../../common/format';
import {usePollTexts} from '../../locales/polls';
import {layout} from '../../styles/layout';
import {colors, radius, sizes, space} from '../../styles/theme';
import {Button} from '../../ui/Button';
import {Icon} from '../../ui/Icon';
import {Text} from '../../ui/Text';

interface Props {
  option: PollOption;
  isMine: boolean;
  disabled: boolean;
  onPress(): void;
}

/** A vote button which, once results are known, fills to its share. */
export function OptionButton({
  option: {label, percent},
  isMine,
  ...button
}: Props) {
  const t = usePollTexts();
  if (percent === undefined) {
    return <Button label={label} variant="outline" {...button} />;
  }
  const share = t('percent', {percent});
  return (
    <View
      accessible
      role="button"
      aria-disabled
      aria-label={joinParts(label, share, isMine ? t('yourVote') : null)}
      style={[layout.row, styles.result]}>
      <View style={[styles.share, {width: `${percent}%`}]} />
      {isMine && <Icon name="check-circle" size={20} tone="accent" />}
      <Text tone="title" bold={isMine} style={layout.fill}>
        {label}
      </Text>
      <Text variant="strong">{share}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  result: {
    minHeight: sizes.button,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    backgroundColor: colors.backdrop,
    overflow: 'hidden',
  },
  share: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    zIndex: -1,
    backgroundColor: colors.tintStrong,
  },
});
