import {useId, useState, type Ref} from 'react';
import {StyleSheet, View, type TextInput} from 'react-native';

import {useUiTexts} from '../../locales/ui';
import {space, typography} from '../../styles/theme';
import {useTextScale} from '../../styles/useTextScale';
import {BareInput} from '../BareInput';
import {IconButton} from '../IconButton';
import {Text} from '../Text';
import {box} from './box';
import {FieldFrame, type FrameProps} from './FieldFrame';
import {TEXT_KINDS, type TextKind} from './textKinds';

export interface TextOptions {
  kind?: TextKind;
  multiline?: boolean;
  /** With `multiline`, for a page of text. */
  tall?: boolean;
  /** Counted, never cut: pasted text is not lost. */
  maxLength?: number;
  placeholder?: string;
  unit?: string;
  autoFocus?: boolean;
  onSubmit?: () => void;
}

interface Props extends FrameProps, TextOptions {
  value: string;
  onChangeText: (text: string) => void;
  onBlur?: () => void;
  disabled?: boolean;
  ref?: Ref<TextInput>;
}

const COUNTED_FROM = 0.8;
const MULTILINE_HEIGHT = 132;

export function TextBox({
  label,
  hint,
  error,
  optional,
  kind = 'text',
  maxLength = Infinity,
  tall,
  unit,
  onSubmit,
  onBlur,
  disabled,
  ...input
}: Props) {
  const t = useUiTexts();
  const noteId = useId();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const isSecret = kind === 'password' || kind === 'newPassword';
  const length = [...input.value.trim()].length;
  const minHeight = MULTILINE_HEIGHT * useTextScale();
  const note = error ?? hint;
  const counter = length >= maxLength * COUNTED_FROM && (
    <Text variant="secondary" tone={length > maxLength ? 'danger' : 'muted'}>
      {`${length} / ${maxLength}`}
    </Text>
  );

  return (
    <FieldFrame {...{label, hint, error, optional, noteId}} aside={counter}>
      <View
        style={[
          box.frame,
          isFocused && box.focused,
          !!error && box.invalid,
          disabled && box.disabled,
        ]}>
        <BareInput
          {...TEXT_KINDS[kind]}
          {...input}
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={note ? noteId : undefined}
          accessibilityHint={note}
          readOnly={disabled}
          secureTextEntry={isSecret && !isRevealed}
          onSubmitEditing={onSubmit && (() => onSubmit())}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          style={[
            input.multiline && [styles.multiline, {minHeight}],
            tall && styles.tall,
          ]}
        />
        {unit ? <Text tone="muted">{unit}</Text> : null}
        {isSecret && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(isRevealed ? 'hidePassword' : 'showPassword')}
            tone="muted"
            onPress={() => setIsRevealed(!isRevealed)}
            style={styles.reveal}
          />
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  multiline: {
    lineHeight: typography.body.lineHeight,
    textAlignVertical: 'top',
  },
  tall: {height: 360},
  reveal: {marginRight: -space.md},
});
