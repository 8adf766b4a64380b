import { ENGINE_SCRIPT } from '../generated/engineScript';

/** Allows the inline script and WebAssembly, and no request of any kind. */
const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  "script-src 'unsafe-inline' 'wasm-unsafe-eval'",
  "base-uri 'none'",
  "form-action 'none'",
].join('; ');

/** The WebView's page. Messages arrive on `window` on iOS and on `document` on Android. */
export const ENGINE_HTML = `<!doctype html>
<html>
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
</head>
<body>
<script>${ENGINE_SCRIPT}</script>
<script>
BondfireEngine.startEngine(reply => ReactNativeWebView.postMessage(reply)).then(handleRequest => {
  for (const target of [window, document]) {
    target.addEventListener('message', event => handleRequest(event.data));
  }
});
</script>
</body>
</html>`;
