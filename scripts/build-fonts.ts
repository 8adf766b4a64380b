/**
 * Writes assets/fonts from the font packages.
 *
 * Open Sauce One has no subscripts, superscript signs or arrows, and React Native cannot shift the
 * baseline of nested text. This script adds those glyphs, so formulas are plain Unicode strings.
 * The Open Font License allows the change, and the font reserves no name.
 */
import { copyFileSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { inflateSync } from 'node:zlib';

import { createFont, type TTF } from 'fonteditor-core';

import { FONT_FAMILIES } from '@/constants/Typography';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/fonts');

const SANS_WEIGHTS = {
  [FONT_FAMILIES.regular]: 400,
  [FONT_FAMILIES.medium]: 500,
  [FONT_FAMILIES.bold]: 700,
};

const COPIED_FILES = {
  [`${FONT_FAMILIES.mono}.ttf`]:
    '@expo-google-fonts/space-mono/400Regular/SpaceMono_400Regular.ttf',
  [`${FONT_FAMILIES.monoBold}.ttf`]: '@expo-google-fonts/space-mono/700Bold/SpaceMono_700Bold.ttf',
  'SpaceMono-OFL.txt': '@expo-google-fonts/space-mono/LICENSE_FONT',
  'OpenSauceOne-OFL.txt': '@fontsource/open-sauce-one/LICENSE',
};

const SCRIPT_SCALE = 0.7;
const SCRIPT_SETS = [
  { sources: '0123456789', targets: '₀₁₂₃₄₅₆₇₈₉', baselineEm: -0.17 },
  { sources: '0123456789+−', targets: '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻', baselineEm: 0.36 },
];

const ARROW_ADVANCE_EM = 0.9;

type Outline = Pick<TTF.Glyph, 'contours' | 'advanceWidth'>;

function findGlyph(font: TTF.TTFObject, character: string): TTF.Glyph {
  const glyph = font.glyf.find(({ unicode }) => unicode?.includes(character.charCodeAt(0)));
  if (glyph === undefined) {
    throw new Error(`font has no glyph for character "${character}"`);
  }
  return glyph;
}

/** Appends a glyph for `character` and unmaps the glyph that it had. */
function addGlyph(font: TTF.TTFObject, character: string, outline: Outline): void {
  const codePoint = character.charCodeAt(0);
  for (const glyph of font.glyf) {
    glyph.unicode = glyph.unicode?.filter(mappedCodePoint => mappedCodePoint !== codePoint);
  }
  const xValues = outline.contours.flat().map(point => point.x);
  const yValues = outline.contours.flat().map(point => point.y);
  font.glyf.push({
    ...outline,
    name: `uni${codePoint.toString(16).toUpperCase().padStart(4, '0')}`,
    unicode: [codePoint],
    leftSideBearing: Math.min(...xValues),
    xMin: Math.min(...xValues),
    xMax: Math.max(...xValues),
    yMin: Math.min(...yValues),
    yMax: Math.max(...yValues),
  });
}

function createScriptOutline(source: Outline, baseline: number): Outline {
  return {
    advanceWidth: Math.round(source.advanceWidth * SCRIPT_SCALE),
    contours: source.contours.map(contour =>
      contour.map(({ x, y, onCurve }) => ({
        x: Math.round(x * SCRIPT_SCALE),
        y: Math.round(y * SCRIPT_SCALE + baseline),
        onCurve,
      }))
    ),
  };
}

/** Returns a right arrow with the axis and the stroke width of `minus`. */
function createArrowOutline(minus: TTF.Glyph, advanceWidth: number): Outline {
  const axisY = (minus.yMin + minus.yMax) / 2;
  const halfStroke = (minus.yMax - minus.yMin) / 2;
  const diagonalStroke = halfStroke * Math.SQRT2;
  const tipX = advanceWidth - minus.xMin;
  const headSize = advanceWidth * 0.3;

  const upperHalf = [
    [minus.xMin, halfStroke],
    [tipX - 2 * diagonalStroke - halfStroke, halfStroke],
    [tipX - headSize - diagonalStroke, headSize - diagonalStroke],
    [tipX - headSize, headSize],
  ];
  const lowerHalf = upperHalf.map(([x, y]) => [x, -y]).reverse();
  const contour = [...upperHalf, [tipX, 0], ...lowerHalf].map(([x, y]) => ({
    x: Math.round(x),
    y: Math.round(axisY + y),
    onCurve: true,
  }));
  return { advanceWidth, contours: [contour] };
}

function addFormulaGlyphs(font: TTF.TTFObject): void {
  const { unitsPerEm } = font.head;
  for (const { sources, targets, baselineEm } of SCRIPT_SETS) {
    [...sources].forEach((source, index) => {
      const outline = createScriptOutline(findGlyph(font, source), baselineEm * unitsPerEm);
      addGlyph(font, targets[index], outline);
    });
  }
  const arrowAdvance = Math.round(ARROW_ADVANCE_EM * unitsPerEm);
  addGlyph(font, '→', createArrowOutline(findGlyph(font, '−'), arrowAdvance));
}

function buildSansFont(weight: number): Buffer {
  const woffPath = require.resolve(
    `@fontsource/open-sauce-one/files/open-sauce-one-latin-${weight}-normal.woff`
  );
  const font = createFont(readFileSync(woffPath), {
    type: 'woff',
    kerning: true,
    compound2simple: true,
    inflate: bytes => [...inflateSync(Uint8Array.from(bytes))],
  });
  addFormulaGlyphs(font.get());
  return font.write({ type: 'ttf', kerning: true, toBuffer: true });
}

for (const [family, weight] of Object.entries(SANS_WEIGHTS)) {
  writeFileSync(path.join(OUTPUT_DIRECTORY, `${family}.ttf`), buildSansFont(weight));
}
for (const [fileName, modulePath] of Object.entries(COPIED_FILES)) {
  copyFileSync(require.resolve(modulePath), path.join(OUTPUT_DIRECTORY, fileName));
}
