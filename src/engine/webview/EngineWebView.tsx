import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView, type WebViewNavigation } from 'react-native-webview';
import { useStore } from 'zustand';

import { ENGINE_HTML } from './engineHtml';
import type { WebViewTransport } from './WebViewTransport';

const SOURCE = { html: ENGINE_HTML };

// A URL outside this list would open in the browser. `isEnginePage` refuses it instead.
const ORIGIN_WHITELIST = ['*'];

function isEnginePage({ url }: WebViewNavigation): boolean {
  return url === 'about:blank';
}

interface EngineWebViewProps {
  transport: WebViewTransport;
}

/**
 * Hosts the engine. Mount it once, at the root. It is memoised because iOS copies the HTML on
 * every prop update.
 */
export const EngineWebView = memo(function EngineWebView({ transport }: EngineWebViewProps) {
  const { connectionStore, setWebView } = transport;
  const connection = useStore(connectionStore);
  if (!connection) {
    return null;
  }

  const { listener } = connection;
  return (
    <View style={styles.container} aria-hidden>
      <WebView
        key={connection.id}
        ref={setWebView}
        source={SOURCE}
        originWhitelist={ORIGIN_WHITELIST}
        // Otherwise iOS restores the launch's status bar style whenever a system window appears.
        autoManageStatusBarEnabled={false}
        onShouldStartLoadWithRequest={isEnginePage}
        onMessage={event => listener.onMessage(event.nativeEvent.data)}
        onError={listener.onLoadError}
        onContentProcessDidTerminate={listener.onTerminate}
        onRenderProcessGone={listener.onTerminate}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  // iOS can suspend a WebView that is hidden, off screen or without size.
  container: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: 1,
    height: 1,
    opacity: 0.02,
    pointerEvents: 'none',
  },
});
