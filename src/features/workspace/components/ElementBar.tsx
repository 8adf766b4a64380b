import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '@/constants/Layout';
import { MOLECULE_TEMPLATES } from '@/src/chemistry/editing';
import { ELEMENT_SYMBOLS, ELEMENTS } from '@/src/chemistry/elements';
import { SpringPressable } from '@/src/components/ui/SpringPressable';
import { ControlText } from '@/src/components/ui/Text';
import { useTheme } from '@/src/context/theme';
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
  const wholeButtonsWidth = barWidth - SPACING.sm - BUTTON_SIZE / 2;
  const buttonCount = Math.floor(wholeButtonsWidth / BUTTON_SIZE);
  return buttonCount > 0 ? wholeButtonsWidth / buttonCount - BUTTON_SIZE : 0;
}

/** The 14 elements and then the molecule templates, in one scrolling row. */
export function ElementBar(props: PaletteProps) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(useWindowDimensions().width);

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={styles.bar}
      contentContainerStyle={[styles.barContent, { gap: computeButtonGap(width) }]}
    >
      <ElementButtons {...props} />
      <View style={[styles.divider, { backgroundColor: colors.switchTrack }]} />
      <TemplateButtons {...props} />
    </ScrollView>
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
        <TemplateButtons {...props} />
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

function TemplateButtons(props: PaletteProps) {
  const { colors } = useTheme();

  return MOLECULE_TEMPLATES.map(template => (
    <PaletteButton key={template.id} item={template} name={template.name} {...props}>
      <View style={[styles.template, { backgroundColor: colors.raised }]}>
        <ControlText font="bold">{template.label}</ControlText>
      </View>
    </PaletteButton>
  ));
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
  // The row scrolls under its parent's gutters.
  bar: { flexGrow: 0, marginHorizontal: -SPACING.md },
  barContent: { alignItems: 'center', paddingHorizontal: SPACING.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 3, marginHorizontal: -SPACING.xs },
  divider: { width: 1, height: 28, marginHorizontal: 6 },
  button: { padding: 2, borderWidth: 2, borderRadius: ITEM_SIZE },
  template: {
    minWidth: 61,
    height: ITEM_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: ITEM_SIZE / 2,
  },
});
