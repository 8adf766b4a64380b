import { createStore } from 'zustand/vanilla';

import type { EngineTransport, TransportListener } from '../EngineTransport';

export interface WebViewConnection {
  /** Differs for every connection, so that each one gets a new WebView. */
  id: number;
  /** Receives the WebView's events, and ignores them once the connection has been replaced. */
  listener: TransportListener;
}

interface MessageTarget {
  postMessage(message: string): void;
}

/** Runs the engine in the WebView that `EngineWebView` mounts for the current connection. */
export class WebViewTransport implements EngineTransport {
  readonly connectionStore = createStore<WebViewConnection | null>(() => null);

  private nextConnectionId = 0;
  private webView: MessageTarget | null = null;

  /** The ref callback of the WebView. */
  readonly setWebView = (webView: MessageTarget | null): void => {
    this.webView = webView;
  };

  connect(listener: TransportListener): void {
    const id = this.nextConnectionId++;
    const getListener = () => (this.connectionStore.getState()?.id === id ? listener : null);
    this.connectionStore.setState({
      id,
      listener: {
        onMessage: message => getListener()?.onMessage(message),
        onTerminate: () => getListener()?.onTerminate(),
        onLoadError: () => getListener()?.onLoadError(),
      },
    });
  }

  send(message: string): void {
    this.webView?.postMessage(message);
  }

  disconnect(): void {
    this.connectionStore.setState(null);
  }
}
