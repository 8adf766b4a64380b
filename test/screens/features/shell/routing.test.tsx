import { act, fireEvent, screen } from '@testing-library/react-native';

import { createStructure } from '@/src/chemistry/structure';
import { createSystem } from '@/src/chemistry/system';
import { createLastSystemRecord } from '@/src/storage/lastSystem';
import { loadSystem } from '@/src/store/history';
import { getSystem } from '@/src/store/workspace';
import { advanceTime, renderApp, renderRoutes } from '@/test/support/render';

describe('tab bar', () => {
  it.each([
    ['Examples', '/examples'],
    ['Saved', '/saved'],
    ['Learn', '/learn'],
    ['Workspace', '/'],
  ])('opens %s', async (name, expectedPathname) => {
    const { getPathname } = await renderApp({ initialUrl: '/about' });

    fireEvent.press(screen.getByRole('tab', { name }));
    await advanceTime(100);

    expect(getPathname()).toBe(expectedPathname);
  });

  it('marks only the current tab as selected', async () => {
    await renderApp({ initialUrl: '/about' });

    expect(screen.getByRole('tab', { selected: true })).toHaveAccessibleName('About');
  });
});

describe('unknown link', () => {
  it('offers the way back to the Workspace', async () => {
    const { getPathname } = await renderApp({ initialUrl: '/no/such/page' });

    fireEvent.press(screen.getByRole('button', { name: 'Go to Workspace' }));
    await advanceTime(100);

    expect(getPathname()).toBe('/');
  });
});

describe('error boundary', () => {
  const system = createSystem(createStructure([['C', 1, 2, 3]]));

  function FailingScreen(): never {
    throw new Error('render failure');
  }

  beforeEach(async () => {
    jest.spyOn(console, 'error').mockImplementation();
    await renderRoutes({ appDir: './app', overrides: { '(tabs)/about': FailingScreen } });
    act(() => loadSystem(system, 'Load'));
    fireEvent.press(screen.getByRole('tab', { name: 'About' }));
    await advanceTime(100);
  });

  afterEach(() => jest.mocked(console.error).mockRestore());

  it('returns to the Workspace on Try again', async () => {
    fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
    await advanceTime(100);

    expect(screen.getByRole('tab', { selected: true })).toHaveAccessibleName('Workspace');
  });

  it('keeps an edit made just before the error', async () => {
    fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
    await advanceTime(100);

    expect(getSystem()).toEqual(system);
  });

  it('stores that edit, for a user who quits instead', async () => {
    const { value } = await createLastSystemRecord().read();

    expect(value).toEqual(system);
  });
});
