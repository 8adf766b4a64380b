import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import TabsLayout from '@/app/(tabs)/_layout';
import WorkspaceRoute from '@/app/(tabs)/index';
import RootLayout from '@/app/_layout';
import type { Services } from '@/src/context/services';
import { TABS } from '@/src/features/shell/tabs';

import { renderRoutes } from './render';

export function setWindowSize(width: number, height: number): void {
  Dimensions.set({ window: { width, height, scale: 3, fontScale: 1 } });
}

export function pressButton(name: string | RegExp): void {
  fireEvent.press(screen.getByLabelText(name));
}

/** Renders the Workspace in the app's layouts. The other tabs are empty. */
export function renderWorkspace(services?: Partial<Services>) {
  const emptyTabs = Object.fromEntries(TABS.map(tab => [`(tabs)/${tab.name}`, () => null]));
  return renderRoutes(
    {
      ...emptyTabs,
      _layout: RootLayout,
      '(tabs)/_layout': TabsLayout,
      '(tabs)/index': WorkspaceRoute,
      xyz: () => null,
    },
    { services }
  );
}
