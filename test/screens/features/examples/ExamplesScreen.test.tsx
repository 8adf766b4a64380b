import { fireEvent, screen } from '@testing-library/react-native';

import ExamplesRoute from '@/app/(tabs)/examples';
import { getExample } from '@/src/features/examples/catalog';
import { undo } from '@/src/store/history';
import { setSetupOptions } from '@/src/store/settings';
import { getSystem } from '@/src/store/workspace';
import { advanceTime, pressButton, renderScreen } from '@/test/support/render';
import { getElements, loadWater } from '@/test/support/workspaceStore';

// The thumbnails have their own tests, and drawing all of them takes most of a render.
jest.mock('@/src/features/viewer/components/StructureThumbnail', () => ({
  StructureThumbnail: 'StructureThumbnail',
}));

async function typeQuery(query: string) {
  fireEvent.changeText(screen.getByLabelText('Search examples'), query);
  await advanceTime(50);
}

function listTitles(): string[] {
  return screen
    .queryAllByLabelText(/^Load /)
    .map(card => card.props.accessibilityLabel.replace('Load ', ''));
}

describe('the list', () => {
  beforeEach(() => renderScreen(<ExamplesRoute />));

  it('narrows to the card that matches the search', async () => {
    await typeQuery('benzene');

    expect(listTitles()).toEqual(['Benzene']);
  });

  it('shows the description and the facts on a card', () => {
    expect(screen.getByLabelText('Load Benzene')).toHaveTextContent(
      /Six equal bonds.*12 atoms.*300 K.*No box/
    );
  });

  it('heads each topic', () => {
    expect(screen.getByRole('heading', { name: 'Acids and bases' })).toBeOnTheScreen();
  });

  it('shows search results without topic headings', async () => {
    await typeQuery('acid');

    expect(screen.queryByRole('heading', { name: 'Acids and bases' })).toBeNull();
  });

  it('narrows to a group', async () => {
    pressButton('Acids and bases');
    await advanceTime(50);

    expect(listTitles()).toContain('Proton hopping');
    expect(listTitles()).not.toContain('Benzene');
  });

  it('offers every example again when nothing matches', async () => {
    await typeQuery('xenon');
    expect(screen.getByText('No examples found')).toBeOnTheScreen();

    pressButton('Show all examples');
    await advanceTime(50);

    expect(listTitles()).toContain('Diels-Alder reaction');
  });
});

describe('with an empty Workspace', () => {
  it('opens a card in the Workspace with its charge, box and temperature', async () => {
    const { getPathname } = await renderScreen(<ExamplesRoute />);

    pressButton('Load SN2 substitution');

    expect(getPathname()).toBe('/');
    expect(getSystem()).toMatchObject({
      charge: -1,
      boxEnabled: true,
      boxLength: 9,
      targetTemperature: 300,
    });
  });

  it('applies the suggested speed and turns the thermostat on', async () => {
    setSetupOptions({ isInsulated: true });
    await renderScreen(<ExamplesRoute />);

    pressButton('Load Melting salt');

    expect(getSystem()).toMatchObject({ speed: 'fast', isInsulated: false });
  });

  it('gives the set-up the note of the example', async () => {
    await renderScreen(<ExamplesRoute />);

    pressButton('Load Melting salt');

    expect(getSystem().note).toBe(getExample('melting-salt').note);
  });

  it('loads a guided example from its Load button', async () => {
    await renderScreen(<ExamplesRoute />);

    pressButton('Open SN2 substitution in the Workspace');

    expect(getElements()).toContain('Br');
  });

  it('opens a guided reaction from its button', async () => {
    const { getPathname } = await renderScreen(<ExamplesRoute />);

    pressButton('Step by step: Diels-Alder reaction');

    expect(getPathname()).toBe('/reaction/diels-alder');
  });
});

describe('with atoms in the Workspace', () => {
  beforeEach(async () => {
    loadWater();
    await renderScreen(<ExamplesRoute />);
    pressButton('Load Ammonia flip');
  });

  it('keeps them on Cancel', () => {
    pressButton('Cancel');

    expect(getElements()).toEqual(['O', 'H', 'H']);
  });

  it('replaces them as one undoable edit', () => {
    pressButton('Replace');
    expect(getElements()).toEqual(['N', 'H', 'H', 'H']);

    undo();

    expect(getElements()).toEqual(['O', 'H', 'H']);
  });
});
