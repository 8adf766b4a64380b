import { EventEmitter, on } from 'node:events';

import type { Page } from '@playwright/test';

import { decodeMessage, encodeMessage } from '@/src/engine/codec';
import type { EngineReply, EngineRequest } from '@/src/engine/protocol';
import { ENGINE_HTML } from '@/src/engine/webview/engineHtml';

/** The objects on which react-native-webview dispatches a message. */
const EVENT_TARGETS = { ios: 'window', android: 'document' };

export type WebViewPlatform = keyof typeof EVENT_TARGETS;

type ReplyOfType<T> = Extract<EngineReply, { type: T }>;

/** Loads the production WebView HTML behind the message bridge of `platform`. */
export async function openEnginePage(page: Page, platform: WebViewPlatform = 'android') {
  const bridge = new EventEmitter();
  const messages = on(bridge, 'message');
  await page.exposeFunction('postToApp', (message: string) => bridge.emit('message', message));
  await page.evaluate('window.ReactNativeWebView = { postMessage: message => postToApp(message) }');
  const loadStartMs = performance.now();
  await page.setContent(ENGINE_HTML);

  return {
    /** The value of `performance.now()` when the page was given its HTML. */
    loadStartMs,

    async sendRequest(request: EngineRequest): Promise<void> {
      const event = `new MessageEvent('message', ${JSON.stringify({ data: encodeMessage(request) })})`;
      await page.evaluate(`${EVENT_TARGETS[platform]}.dispatchEvent(${event})`);
    },

    /** Returns the next reply, which must be of `expectedType`. */
    async readReply<T extends EngineReply['type']>(expectedType: T): Promise<ReplyOfType<T>> {
      const [message] = (await messages.next()).value;
      const reply = decodeMessage<ReplyOfType<T>>(message);
      if (reply.type !== expectedType) {
        throw new Error(`reply.type must be "${expectedType}", got ${message.slice(0, 200)}`);
      }
      return reply;
    },
  };
}
