import {useRef, useState} from 'react';
import {Modal, StyleSheet, View} from 'react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {WebView, type WebViewNavigation} from 'react-native-webview';

import {useDeviceTexts} from '../../locales/device';
import {useUiTexts} from '../../locales/ui';
import {colors} from '../../styles/theme';
import {EmptyState} from '../../ui/EmptyState';
import {IconButton} from '../../ui/IconButton';
import {Screen} from '../../ui/Screen';
import {Toaster} from '../../ui/Toaster';
import {openLink} from './openLink';
import {isWebAddress} from './webAddress';

interface Props {
  url: string;
  onClose: () => void;
}

/** A page may start a call or an e-mail, but launches no other app. */
function mayLoad({url}: WebViewNavigation): boolean {
  if (/^(?:tel|mailto):/i.test(url)) {
    openLink(url);
  }
  return isWebAddress(url) || url.startsWith('about:');
}

export function InAppBrowser({url, onClose}: Props) {
  const t = useDeviceTexts();
  const ui = useUiTexts();
  const webView = useRef<WebView>(null);
  const [page, setPage] = useState({url, canGoBack: false});
  const openOutside = () => openLink(page.url);

  return (
    <Modal
      animationType="slide"
      onRequestClose={
        page.canGoBack ? () => webView.current?.goBack() : onClose
      }>
      <SafeAreaProvider>
        <Screen
          title={new URL(page.url).hostname}
          leading={
            <IconButton icon="close" label={ui('close')} onPress={onClose} />
          }
          actions={
            <IconButton
              icon="open-in-new"
              label={t('openInBrowser')}
              onPress={openOutside}
            />
          }>
          <WebView
            ref={webView}
            source={{uri: url}}
            // Links outside this list would go to the system unchecked.
            originWhitelist={['*']}
            onShouldStartLoadWithRequest={mayLoad}
            onNavigationStateChange={next => {
              if (isWebAddress(next.url)) {
                setPage(next);
              }
            }}
            onOpenWindow={({nativeEvent}) => {
              if (isWebAddress(nativeEvent.targetUrl)) {
                openLink(nativeEvent.targetUrl);
              }
            }}
            allowsBackForwardNavigationGestures
            startInLoadingState
            renderError={() => (
              <View style={styles.failure}>
                <EmptyState
                  icon="web-off"
                  title={t('pageFailed')}
                  message={t('pageFailedHelp')}
                  action={{label: t('openInBrowser'), onPress: openOutside}}
                />
              </View>
            )}
          />
        </Screen>
        <Toaster />
      </SafeAreaProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({
  failure: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    backgroundColor: colors.ground,
  },
});
