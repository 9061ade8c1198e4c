import {SafeAreaProvider} from 'react-native-safe-area-context';

import {GuestPrompt} from './app/auth/GuestPrompt';
import {RootNavigator} from './app/navigation/RootNavigator';
import {AppEffects} from './app/providers/AppEffects';
import {StoreProvider} from './app/providers/StoreProvider';
import {BrowserHost} from './app/services/device/BrowserHost';
import {ThemeProvider} from './app/ui/ThemeProvider';

export function App() {
  return (
    <SafeAreaProvider>
      <StoreProvider>
        <ThemeProvider>
          <GuestPrompt>
            <RootNavigator />
            <AppEffects />
          </GuestPrompt>
          <BrowserHost />
        </ThemeProvider>
      </StoreProvider>
    </SafeAreaProvider>
  );
}
