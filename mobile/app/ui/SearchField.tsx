import {useRef} from 'react';
import {TextInput, View, type StyleProp, type ViewStyle} from 'react-native';

import {useUiTexts} from '../locales/ui';
import {useIsCramped} from '../styles/useIsCramped';
import {BareInput} from './BareInput';
import {Icon} from './Icon';
import {IconButton} from './IconButton';
import {searchBox} from './searchBox';

interface Props {
  value: string;
  onChangeText: (text: string) => void;
  placeholder: string;
  label?: string;
  autoFocus?: boolean;
  onSubmit?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({label, onSubmit, style, ...input}: Props) {
  const t = useUiTexts();
  const isCramped = useIsCramped();
  const ref = useRef<TextInput>(null);
  const clear = () => {
    input.onChangeText('');
    ref.current?.focus();
  };
  return (
    <View style={[searchBox, style]}>
      <Icon name="magnify" size={22} tone="body" />
      <BareInput
        {...input}
        ref={ref}
        placeholder={isCramped ? t('search') : input.placeholder}
        role="searchbox"
        aria-label={label ?? input.placeholder}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
        onSubmitEditing={() => onSubmit?.()}
      />
      {input.value !== '' && (
        <IconButton
          icon="close"
          tone="muted"
          label={t('clearSearch')}
          onPress={clear}
        />
      )}
    </View>
  );
}
