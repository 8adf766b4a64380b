import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Text as SvgText, type TextAnchor } from 'react-native-svg';

import type { ColorName } from '@/constants/Colors';
import { FONT_FAMILIES } from '@/constants/Typography';
import type { ElementSymbol } from '@/src/chemistry/elements';
import type { SkeletalDrawing } from '@/src/chemistry/notation/skeletalDrawing';
import { useTheme } from '@/src/context/theme';

import {
  BOND_LENGTH,
  computeSkeletonLayout,
  SYMBOL_FONT_SIZE,
  type AtomLabel,
} from '../skeletonLayout';

/** The room for labels around the outermost atoms, in the units of the view box. */
const MARGIN = { x: 36, y: 26 };
/** In pt per unit of the view box. */
const MAX_SCALE = 1.35;

// Approximate metrics of the font, in em.
const CAPITAL_WIDTH = 0.76;
const SMALL_CHARACTER_WIDTH = 0.38;
const CAPITAL_HEIGHT = 0.72;
const LINE_HEIGHT = 0.92;
const SUPERSCRIPT_SCALE = 0.8;

const ELEMENT_TEXT_COLORS: Partial<Record<ElementSymbol, ColorName>> = {
  N: 'accentText',
  O: 'errorText',
  F: 'successText',
  Cl: 'successText',
  Br: 'orangeText',
  P: 'orangeText',
  S: 'warningText',
};

/** Fills its parent, and shrinks the drawing to fit. */
export const SkeletalFormula = memo(function SkeletalFormula(props: { drawing: SkeletalDrawing }) {
  const { drawing } = props;
  const { colors } = useTheme();
  const { linePath, wedgePath, labels } = computeSkeletonLayout(drawing);
  const width = BOND_LENGTH * drawing.width + 2 * MARGIN.x;
  const height = BOND_LENGTH * drawing.height + 2 * MARGIN.y;

  return (
    <View accessible role="img" accessibilityLabel="Skeletal formula" style={styles.container}>
      <View style={[styles.bounds, { maxWidth: MAX_SCALE * width, maxHeight: MAX_SCALE * height }]}>
        <Svg width="100%" height="100%" viewBox={`${-MARGIN.x} ${-MARGIN.y} ${width} ${height}`}>
          <G stroke={colors.text} strokeLinecap="round" strokeLinejoin="round">
            <Path d={linePath} fill="none" strokeWidth={1.7} />
            <Path d={wedgePath} fill={colors.text} strokeWidth={1} />
          </G>
          {labels.map((label, index) => (
            <Label key={index} {...label} />
          ))}
        </Svg>
      </View>
    </View>
  );
});

function estimateWidth(text: string): number {
  return text === '' ? 0 : CAPITAL_WIDTH + SMALL_CHARACTER_WIDTH * (text.length - 1);
}

function Label({
  element,
  x,
  y,
  hydrogens,
  hydrogenSide,
  superscript,
  superscriptSide,
}: AtomLabel) {
  const fill = useTheme().colors[ELEMENT_TEXT_COLORS[element] ?? 'text'];
  const halfWidth = estimateWidth(element) / 2;
  const measureExtent = (side: 'left' | 'right') =>
    halfWidth + (hydrogenSide === side ? estimateWidth(hydrogens) : 0);

  /** The offsets are in em from the middle of the symbol's baseline. */
  function getTextProps(offsetX: number, offsetY: number, textAnchor: TextAnchor = 'start') {
    return {
      x: x + SYMBOL_FONT_SIZE * offsetX,
      y: y + SYMBOL_FONT_SIZE * (offsetY + CAPITAL_HEIGHT / 2),
      textAnchor,
      fill,
      fontFamily: FONT_FAMILIES.medium,
      fontSize: SYMBOL_FONT_SIZE,
    };
  }
  const hydrogenProps = {
    right: getTextProps(halfWidth, 0),
    left: getTextProps(-halfWidth, 0, 'end'),
    above: getTextProps(-CAPITAL_WIDTH / 2, -LINE_HEIGHT),
    below: getTextProps(-CAPITAL_WIDTH / 2, LINE_HEIGHT),
  };
  const superscriptProps = {
    right: getTextProps(measureExtent('right'), -LINE_HEIGHT / 2),
    left: getTextProps(-measureExtent('left'), -LINE_HEIGHT / 2, 'end'),
    above: getTextProps(0, -CAPITAL_HEIGHT, 'middle'),
  };

  return (
    <>
      <SvgText {...getTextProps(0, 0, 'middle')}>{element}</SvgText>
      {hydrogens !== '' && <SvgText {...hydrogenProps[hydrogenSide]}>{hydrogens}</SvgText>}
      {superscript !== '' && (
        <SvgText
          {...superscriptProps[superscriptSide]}
          fontSize={SUPERSCRIPT_SCALE * SYMBOL_FONT_SIZE}
        >
          {superscript}
        </SvgText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  bounds: { width: '100%', height: '100%' },
});
