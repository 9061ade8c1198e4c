import {View} from 'react-native';

import {useGuestTexts} from '../locales/guest';
import {layout} from '../styles/layout';
import {Button} from '../ui/Button';
import {openSignIn, type EntryScreen} from './openSignIn';

interface Props {
  onChoose?(screen: EntryScreen): void;
}

export function SignInButtons({onChoose = openSignIn}: Props) {
  const t = useGuestTexts();
  return (
    <View style={layout.stack}>
      <Button label={t('signIn')} onPress={() => onChoose('SignIn')} />
      <Button
        label={t('signUp')}
        variant="outline"
        onPress={() => onChoose('SignUp')}
      />
    </View>
  );
}
