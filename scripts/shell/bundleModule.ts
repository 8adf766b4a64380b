import { buildSync } from 'esbuild';

/** Returns a script that assigns the exports of `modulePath` to the global `ShellModule`. */
export function bundleModule(modulePath: string, platform: 'node' | 'browser'): string {
  return buildSync({
    entryPoints: [modulePath],
    bundle: true,
    format: 'iife',
    globalName: 'ShellModule',
    // In a strict `eval`, the bundle's own `var` is local.
    footer: { js: 'void (globalThis.ShellModule = ShellModule);' },
    platform,
    target: 'es2017',
    define: { 'process.env.NODE_ENV': '"production"' },
    write: false,
  }).outputFiles[0].text;
}
