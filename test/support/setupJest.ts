import { format } from 'node:util';

import { installAnimationFrame } from './animationFrame';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock')
);

// Each `expect` and each React element captures a stack trace, whose depth Jest raises to 100.
Error.stackTraceLimit = 10;

const consoleMessages: string[] = [];

/** A test that expects a message replaces the console method with `jest.spyOn`. */
function expectNoConsoleMessages(): void {
  expect(consoleMessages.splice(0)).toEqual([]);
}

for (const level of ['error', 'warn'] as const) {
  console[level] = (...values) => consoleMessages.push(`console.${level}: ${format(...values)}`);
}

// Per test, because importing react-native-worklets installs a 0 ms requestAnimationFrame.
beforeEach(installAnimationFrame);
afterEach(expectNoConsoleMessages);
// The last test's components unmount after its afterEach hook.
afterAll(expectNoConsoleMessages);
