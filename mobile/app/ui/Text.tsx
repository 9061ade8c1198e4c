import {StyleSheet, type TextProps} from 'react-native';
import {Text as PaperText} from 'react-native-paper';

import {keepPunctuationAttached} from '../locales/punctuation';
import {fonts, toneColors, typography, type Tone} from '../styles/theme';

export type TextVariant = keyof typeof typography;

interface Props extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  bold?: boolean;
  center?: boolean;
  heading?: 1 | 2 | 3;
}

const DEFAULT_TONES: Partial<Record<TextVariant, Tone>> = {
  secondary: 'body',
  caption: 'muted',
};

export function Text({
  variant = 'body',
  tone = DEFAULT_TONES[variant] ?? 'title',
  bold,
  center,
  heading,
  style,
  children,
  ...rest
}: Props) {
  return (
    <PaperText
      maxFontSizeMultiplier={2}
      {...(heading && {role: 'heading', 'aria-level': heading})}
      {...rest}
      style={[
        variants[variant],
        {color: toneColors[tone]},
        bold && styles.bold,
        center && styles.center,
        style,
      ]}>
      {typeof children === 'string'
        ? keepPunctuationAttached(children)
        : children}
    </PaperText>
  );
}

const variants = StyleSheet.create(typography);

const styles = StyleSheet.create({
  bold: {fontFamily: fonts.semiBold},
  center: {textAlign: 'center'},
});
