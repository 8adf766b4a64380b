import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { WebView } from 'react-native-webview';

import { decodeMessage, encodeMessage } from '@/src/engine/codec';
import { EngineClient } from '@/src/engine/EngineClient';
import type { EngineRequest } from '@/src/engine/protocol';
import { EngineWebView } from '@/src/engine/webview/EngineWebView';
import { WebViewTransport } from '@/src/engine/webview/WebViewTransport';
import { createConfig, WATER } from '@/test/support/simulation';

const mockPostMessage = jest.fn<void, [string]>();

jest.mock('react-native-webview', () => {
  const { Component } = jest.requireActual<typeof import('react')>('react');
  return {
    WebView: class MockWebView extends Component {
      postMessage = mockPostMessage;
      override render() {
        return null;
      }
    },
  };
});

const READY_EVENT = { nativeEvent: { data: encodeMessage({ type: 'ready' }) } };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function renderEngine(): EngineClient {
  const transport = new WebViewTransport();
  const client = new EngineClient(transport);
  render(<EngineWebView transport={transport} />);
  act(() => client.connect());
  return client;
}

function getWebView() {
  return screen.UNSAFE_getByType(WebView);
}

describe('EngineWebView', () => {
  it('delivers the messages of the page to the client', () => {
    const client = renderEngine();

    fireEvent(getWebView(), 'message', READY_EVENT);

    expect(client.statusStore.getState()).toEqual({ state: 'ready' });
  });

  it.each(['contentProcessDidTerminate', 'renderProcessGone'])(
    'sends the run to a new WebView after %s',
    eventName => {
      const config = createConfig(WATER);
      renderEngine().startRun(config, { speed: 'normal', onFrame: jest.fn() });
      fireEvent(getWebView(), 'message', READY_EVENT);
      const terminatedInstance = getWebView().instance;
      mockPostMessage.mockClear();

      fireEvent(getWebView(), eventName);
      fireEvent(getWebView(), 'message', READY_EVENT);

      expect(getWebView().instance).not.toBe(terminatedInstance);
      const request = decodeMessage<EngineRequest>(mockPostMessage.mock.calls[0][0]);
      expect(request).toMatchObject({ type: 'start', config });
    }
  );

  it('ignores a late message from a terminated WebView', () => {
    const client = renderEngine();
    const { onMessage } = getWebView().props;
    fireEvent(getWebView(), 'renderProcessGone');

    act(() => onMessage(READY_EVENT));

    expect(client.statusStore.getState()).toEqual({ state: 'starting' });
  });

  it('reports a page that fails to load', () => {
    const client = renderEngine();

    fireEvent(getWebView(), 'error');

    expect(client.statusStore.getState()).toEqual({ state: 'unavailable', cause: 'loadFailed' });
  });

  it('does not manage the status bar', () => {
    renderEngine();

    expect(getWebView().props.autoManageStatusBarEnabled).toBe(false);
  });

  it.each([
    ['about:blank', true],
    ['https://example.com/', false],
  ])('answers a navigation to %s with %s', (url, isAllowed) => {
    renderEngine();

    expect(getWebView().props.onShouldStartLoadWithRequest({ url })).toBe(isAllowed);
  });
});
