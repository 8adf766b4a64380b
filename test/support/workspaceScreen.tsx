import { Profiler } from 'react';

import TabsLayout from '@/app/(tabs)/_layout';
import WorkspaceRoute from '@/app/(tabs)/index';
import RootLayout from '@/app/_layout';
import LibraryRoute from '@/app/library';
import type { Services } from '@/src/context/services';
import { TABS } from '@/src/features/shell/tabs';

import { renderRoutes } from './render';

/** Renders the Workspace in the app's layouts. The other tabs are empty. */
export function renderWorkspace(services?: Partial<Services>, onCommit = () => {}) {
  const emptyTabs = Object.fromEntries(TABS.map(tab => [`(tabs)/${tab.name}`, () => null]));
  return renderRoutes(
    {
      ...emptyTabs,
      _layout: () => (
        <Profiler id="app" onRender={onCommit}>
          <RootLayout />
        </Profiler>
      ),
      '(tabs)/_layout': TabsLayout,
      '(tabs)/index': WorkspaceRoute,
      library: LibraryRoute,
      xyz: () => null,
    },
    { services }
  );
}
