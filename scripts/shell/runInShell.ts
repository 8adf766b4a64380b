import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { transformSync } from '@swc/core';
import which from 'which';

import { withTemporaryDirectory } from '../cli/temporaryDirectory';
import { bundleModule } from './bundleModule';

/** A command-line JavaScript engine. */
export type Shell = 'v8' | 'jsc' | 'hermes';

const HERMES_EXECUTABLES: Record<string, string | undefined> = {
  'linux-x64': 'linux64-bin/hermes',
  'darwin-x64': 'osx-bin/hermes',
  'darwin-arm64': 'osx-bin/hermes',
  'win32-x64': 'win64-bin/hermes.exe',
};

const SHELL_ARGUMENTS: Record<Shell, string[]> = {
  v8: ['--expose-gc'],
  jsc: ['--useDollarVM=1'],
  hermes: ['-O', '-w'],
};

/** Returns the path of the shell's executable, or null when this machine has none. */
export function findShell(shell: Shell): string | null {
  switch (shell) {
    case 'v8':
      return process.execPath;
    case 'jsc':
      return which.sync('jsc', { nothrow: true });
    case 'hermes': {
      const executable = HERMES_EXECUTABLES[`${process.platform}-${process.arch}`];
      return executable ? require.resolve(`hermes-engine-cli/${executable}`) : null;
    }
  }
}

/**
 * Bundles the module at `modulePath`, calls its exported `main` with `input` in `shell`, and
 * returns the result. The input and the result pass through JSON.
 */
export function runInShell<Main extends (input: never) => unknown>(
  shell: Shell,
  modulePath: string,
  input: Parameters<Main>[0]
): Awaited<ReturnType<Main>> {
  const executable = findShell(shell);
  if (!executable) {
    throw new Error(`shell "${shell}" is not installed`);
  }
  const bundle = bundleModule(modulePath, shell === 'v8' ? 'node' : 'browser');
  const script = `${shell === 'hermes' ? lowerForHermes(bundle) : bundle}
    var printLine = ${shell === 'v8' ? 'console.log' : 'print'};
    Promise.resolve(${JSON.stringify(input)})
      .then(ShellModule.main)
      .then(result => ({ result }), error => ({ error: error + '\\n' + error.stack }))
      .then(outcome => printLine(JSON.stringify(outcome)));`;

  const { result, error } = JSON.parse(executeScript(executable, SHELL_ARGUMENTS[shell], script));
  if (error) {
    throw new Error(`${modulePath} failed in shell "${shell}": ${error}`);
  }
  return result;
}

/** The Hermes release that has a command-line shell lacks these language features. */
function lowerForHermes(source: string): string {
  const include = ['transform-classes', 'transform-block-scoping', 'transform-async-to-generator'];
  return transformSync(source, { isModule: false, env: { targets: 'chrome 100', include } }).code;
}

function executeScript(executable: string, shellArguments: string[], script: string): string {
  return withTemporaryDirectory(directory => {
    const scriptPath = path.join(directory, 'script.js');
    writeFileSync(scriptPath, script);
    return execFileSync(executable, [...shellArguments, scriptPath], { encoding: 'utf8' });
  });
}
