/**
 * Writes assets/fonts from the font packages.
 *
 * The fonts lack subscripts, superscript signs, an arrow or a triple bond, and React Native cannot
 * shift the baseline of nested text. This script adds those glyphs, so formulas are plain Unicode
 * strings. The Open Font License allows the change, and neither font reserves a name.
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

const MONO_FILES = {
  [FONT_FAMILIES.mono]: '@expo-google-fonts/space-mono/400Regular/SpaceMono_400Regular.ttf',
  [FONT_FAMILIES.monoBold]: '@expo-google-fonts/space-mono/700Bold/SpaceMono_700Bold.ttf',
};

const LICENSE_FILES = {
  'SpaceMono-OFL.txt': '@expo-google-fonts/space-mono/LICENSE_FONT',
  'OpenSauceOne-OFL.txt': '@fontsource/open-sauce-one/LICENSE',
};

const SCRIPT_SCALE = 0.7;
const SUPERSCRIPT_BASELINE_EM = 0.36;
const SCRIPT_SETS = [
  { sources: '0123456789', targets: '₀₁₂₃₄₅₆₇₈₉', baselineEm: -0.17 },
  { sources: '0123456789+−', targets: '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻', baselineEm: SUPERSCRIPT_BASELINE_EM },
];

const ARROW_ADVANCE_EM = 0.9;
const TRIPLE_BOND_SPACING_EM = 0.21;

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

function translateContours({ contours }: Outline, deltaX: number, deltaY: number): TTF.Contour[] {
  return contours.map(contour =>
    contour.map(({ x, y, onCurve }) => ({
      x: Math.round(x + deltaX),
      y: Math.round(y + deltaY),
      onCurve,
    }))
  );
}

function createTripleBondOutline(minus: Outline, spacing: number): Outline {
  const contours = [-spacing, 0, spacing].flatMap(deltaY => translateContours(minus, 0, deltaY));
  return { advanceWidth: minus.advanceWidth, contours };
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
  const minus = findGlyph(font, '−');
  addGlyph(font, '→', createArrowOutline(minus, arrowAdvance));
  addGlyph(font, '≡', createTripleBondOutline(minus, TRIPLE_BOND_SPACING_EM * unitsPerEm));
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

/** Adds the superscript signs, each centred in a whole character cell. */
function buildMonoFont(modulePath: string): Buffer {
  const file = readFileSync(require.resolve(modulePath));
  const font = createFont(file, { type: 'ttf', compound2simple: true });
  const tables = font.get();
  for (const [source, target] of ['+⁺', '−⁻']) {
    const glyph = findGlyph(tables, source);
    const script = createScriptOutline(glyph, SUPERSCRIPT_BASELINE_EM * tables.head.unitsPerEm);
    const contours = translateContours(script, (glyph.advanceWidth - script.advanceWidth) / 2, 0);
    addGlyph(tables, target, { contours, advanceWidth: glyph.advanceWidth });
  }
  return font.write({ type: 'ttf', toBuffer: true });
}

for (const [family, weight] of Object.entries(SANS_WEIGHTS)) {
  writeFileSync(path.join(OUTPUT_DIRECTORY, `${family}.ttf`), buildSansFont(weight));
}
for (const [family, modulePath] of Object.entries(MONO_FILES)) {
  writeFileSync(path.join(OUTPUT_DIRECTORY, `${family}.ttf`), buildMonoFont(modulePath));
}
for (const [fileName, modulePath] of Object.entries(LICENSE_FILES)) {
  copyFileSync(require.resolve(modulePath), path.join(OUTPUT_DIRECTORY, fileName));
}
