import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {useUiTexts} from '../../locales/ui';
import {layout} from '../../styles/layout';
import {space} from '../../styles/theme';
import {Text} from '../Text';
import {FieldNote} from './FieldNote';

export interface FrameProps {
  label: string;
  hint?: string;
  error?: string;
  optional?: boolean;
}

interface Props extends FrameProps {
  /** Shown at the end of the label's line, such as a count of characters. */
  aside?: ReactNode;
  noteId?: string;
  children: ReactNode;
}

export function FieldFrame({
  label,
  hint,
  error,
  optional,
  aside,
  noteId,
  children,
}: Props) {
  const t = useUiTexts();
  return (
    <View style={styles.frame}>
      <View style={layout.row}>
        <Text variant="label" style={layout.fill}>
          {label}
          {optional && (
            <Text variant="secondary" tone="muted">{` ${t('optional')}`}</Text>
          )}
        </Text>
        {aside}
      </View>
      {children}
      <FieldNote id={noteId} hint={hint} error={error} />
    </View>
  );
}

const styles = StyleSheet.create({frame: {gap: 6, marginBottom: space.xs}});
