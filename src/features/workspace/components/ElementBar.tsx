import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { RADII, SPACING } from '@/constants/Layout';
import { ELEMENT_SYMBOLS, ELEMENTS } from '@/src/chemistry/elements';
import type { LibraryEntry } from '@/src/chemistry/library';
import { Icon } from '@/src/components/ui/Icon';
import { SpringPressable } from '@/src/components/ui/SpringPressable';
import { ControlText } from '@/src/components/ui/Text';
import { useTheme } from '@/src/context/theme';
import { formatShortLabel } from '@/src/features/library/labels';
import { useRecentEntries } from '@/src/features/library/recents';
import { AtomBall } from '@/src/features/viewer/components/AtomBall';

import type { PaletteItem } from '../tools';
import { SectionLabel } from './SectionLabel';

const ITEM_SIZE = 40;
/** With the selection ring. */
const BUTTON_SIZE = ITEM_SIZE + 8;

export interface PaletteProps {
  selectedItem: PaletteItem;
  onSelectItem: (item: PaletteItem) => void;
}

/** Returns the gap at which the bar's edge cuts a ball in half, which shows that it scrolls. */
function computeButtonGap(barWidth: number): number {
  const wholeButtonsWidth = barWidth - BUTTON_SIZE / 2;
  const buttonCount = Math.floor(wholeButtonsWidth / BUTTON_SIZE);
  return buttonCount > 0 ? wholeButtonsWidth / buttonCount - BUTTON_SIZE : 0;
}

/** The library button, and a scrolling row of the 14 elements and then the recent molecules. */
export function ElementBar(props: PaletteProps) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(useWindowDimensions().width - SPACING.sm - BUTTON_SIZE);

  return (
    <View style={styles.bar}>
      <LibraryButton />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        contentContainerStyle={[styles.barContent, { gap: computeButtonGap(width) }]}
      >
        <ElementButtons {...props} />
        <View style={[styles.divider, { backgroundColor: colors.switchTrack }]} />
        <RecentButtons {...props} />
      </ScrollView>
    </View>
  );
}

/** The contents of `ElementBar` without scrolling, for a tall side panel. */
export function ElementGrid(props: PaletteProps) {
  return (
    <>
      <SectionLabel>Elements</SectionLabel>
      <View style={styles.grid}>
        <ElementButtons {...props} />
      </View>
      <SectionLabel>Molecules</SectionLabel>
      <View style={styles.grid}>
        <LibraryButton />
        <RecentButtons {...props} />
      </View>
    </>
  );
}

function ElementButtons(props: PaletteProps) {
  return ELEMENT_SYMBOLS.map(symbol => (
    <PaletteButton key={symbol} item={symbol} name={ELEMENTS[symbol].name} {...props}>
      <AtomBall element={symbol} size={ITEM_SIZE} />
    </PaletteButton>
  ));
}

function LibraryButton() {
  const { colors } = useTheme();

  return (
    <SpringPressable
      accessibilityLabel="Molecule library"
      onPress={() => router.navigate('/library')}
      style={styles.libraryButton}
    >
      <View style={[styles.libraryIcon, { backgroundColor: colors.raised }]}>
        <Icon name="search" color="accentText" />
      </View>
    </SpringPressable>
  );
}

function RecentButtons(props: PaletteProps) {
  const { colors } = useTheme();
  const recentEntries = useRecentEntries();
  // The selected molecule stays after newer ones have displaced it from the recents.
  const selectedEntries = typeof props.selectedItem === 'string' ? [] : [props.selectedItem];
  const entries = [...new Set([...recentEntries, ...selectedEntries])];

  return entries.map(entry => (
    <PaletteButton key={entry.name} item={entry} name={formatButtonName(entry)} {...props}>
      <View style={[styles.molecule, { backgroundColor: colors.raised }]}>
        <ControlText font="bold">{formatShortLabel(entry, entries)}</ControlText>
      </View>
    </PaletteButton>
  ));
}

/** Tells the molecule H₂ from the element's button for a screen reader. */
function formatButtonName({ name }: LibraryEntry): string {
  return ELEMENT_SYMBOLS.some(symbol => ELEMENTS[symbol].name === name) ? `${name} molecule` : name;
}

interface PaletteButtonProps extends PaletteProps {
  item: PaletteItem;
  name: string;
  children: ReactNode;
}

function PaletteButton({ item, name, selectedItem, onSelectItem, children }: PaletteButtonProps) {
  const { colors } = useTheme();
  const isSelected = item === selectedItem;

  return (
    <SpringPressable
      accessibilityRole="radio"
      accessibilityLabel={name}
      aria-checked={isSelected}
      onPress={() => onSelectItem(item)}
      style={[styles.button, { borderColor: isSelected ? colors.accent : colors.chrome }]}
    >
      {children}
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  // The row scrolls under its parent's right gutter.
  bar: { flexDirection: 'row', marginLeft: -SPACING.xs, marginRight: -SPACING.md },
  barContent: { alignItems: 'center', paddingRight: SPACING.sm },
  libraryButton: { width: BUTTON_SIZE, height: BUTTON_SIZE, alignItems: 'center' },
  libraryIcon: {
    width: ITEM_SIZE,
    height: ITEM_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.tile,
  },
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 3, marginHorizontal: -SPACING.xs },
  divider: { width: 1, height: 28, marginHorizontal: 6 },
  button: { padding: 2, borderWidth: 2, borderRadius: ITEM_SIZE },
  molecule: {
    minWidth: 61,
    height: ITEM_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: ITEM_SIZE / 2,
  },
});
