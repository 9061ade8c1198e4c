import type {ReactNode} from 'react';
import {StatusBar} from 'react-native';
import {PaperProvider} from 'react-native-paper';

import {paperTheme} from '../styles/paperTheme';
import {ConfirmHost} from './ConfirmHost';
import {Toaster} from './Toaster';

export function ThemeProvider({children}: {children: ReactNode}) {
  return (
    <PaperProvider theme={paperTheme}>
      <StatusBar barStyle="dark-content" />
      <ConfirmHost />
      {children}
      <Toaster />
    </PaperProvider>
  );
}
