import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import type { PropsWithChildren, ReactElement } from 'react';
import { AppState, Dimensions, type AppStateStatus } from 'react-native';

import { createFakePotential } from '@/dev/potential.fake';
import { ToastHost } from '@/src/components/ui/ToastHost';
import { AppProviders } from '@/src/context/AppProviders';
import type { Services } from '@/src/context/services';

import { InProcessTransport } from './InProcessTransport';

interface RenderOptions {
  initialUrl?: string;
  /** Overrides the defaults: the Morse potential in process, and mock file functions. */
  services?: Partial<Services>;
}

/** Advances the fake timers, which rendering turns on, and flushes promises and React updates. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export function pressButton(label: string | RegExp): void {
  fireEvent.press(screen.getByLabelText(label));
}

/** Like `pressButton`, and flushes the promises that the handler starts. */
export async function pressAndFlush(label: string | RegExp): Promise<void> {
  pressButton(label);
  await advanceTime(0);
}

export function setWindowSize(width: number, height: number): void {
  Dimensions.set({ window: { width, height, scale: 3, fontScale: 1 } });
}

/** Reports `appState` to every `AppState` listener. */
export function emitAppState(appState: AppStateStatus): void {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  act(() => calls.forEach(([, listener]) => listener(appState)));
}

/** Renders `routes` under the app's providers. Returns the services and the router's state. */
export async function renderRoutes(
  routes: Parameters<typeof renderRouter>[0],
  options: RenderOptions = {}
) {
  const services: Services = {
    engineTransport: new InProcessTransport(createFakePotential()),
    videoBaseUrl: 'https://videos.test',
    files: {
      pickFile: jest.fn(async () => null),
      shareTextFile: jest.fn(async () => {}),
      sharePicture: jest.fn(async () => {}),
    },
    encodeFrame: jest.fn(async () => 'file:///cache/frame.png'),
    ...options.services,
  };
  const { getPathname, unmount } = await renderRouter(routes, {
    initialUrl: options.initialUrl,
    wrapper: ({ children }: PropsWithChildren) => (
      <AppProviders services={services}>{children}</AppProviders>
    ),
  });
  await advanceTime(100);
  return { services, getPathname, unmount };
}

/** Renders the whole app from its route files. */
export function renderApp(options?: RenderOptions) {
  return renderRoutes('./app', options);
}

/** Renders `element` as the only screen, with toasts. Every other path is an empty route. */
export function renderScreen(element: ReactElement, options?: RenderOptions) {
  const Screen = () => (
    <>
      {element}
      <ToastHost />
    </>
  );
  return renderRoutes(
    { screen: Screen, index: () => null, '[...path]': () => null },
    { initialUrl: '/screen', ...options }
  );
}
