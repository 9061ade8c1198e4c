import {ScrollView, StyleSheet} from 'react-native';

import {useUiTexts} from '../locales/ui';
import {colors, radius, sizes, space} from '../styles/theme';
import {Button} from './Button';
import {Overlay} from './Overlay';
import {Text} from './Text';

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

interface Props extends Question {
  onAnswer: (isConfirmed: boolean) => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive,
  onAnswer,
}: Props) {
  const t = useUiTexts();
  const cancel = () => onAnswer(false);
  return (
    <Overlay visible title={title} onClose={cancel} style={styles.stage}>
      {/* Takes the first focus, so that a stray Enter confirms nothing. */}
      <ScrollView
        tabIndex={0}
        style={styles.dialog}
        contentContainerStyle={styles.content}>
        <Text variant="title" heading={2}>
          {title}
        </Text>
        {message ? <Text tone="body">{message}</Text> : null}
        <Button
          label={confirmLabel}
          variant={destructive ? 'danger' : 'primary'}
          onPress={() => onAnswer(true)}
          style={styles.confirm}
        />
        <Button
          label={cancelLabel ?? t('cancel')}
          variant="text"
          onPress={cancel}
        />
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  stage: {alignItems: 'center', justifyContent: 'center', padding: space.xl},
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: sizes.dialog,
    borderRadius: radius.sheet,
    backgroundColor: colors.ground,
  },
  content: {padding: space.xl, paddingBottom: space.md, gap: space.sm},
  confirm: {marginTop: space.md},
});
