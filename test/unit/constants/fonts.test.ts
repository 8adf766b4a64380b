import { readFileSync } from 'node:fs';

import { createFont } from 'fonteditor-core';

import { FONT_FAMILIES } from '@/constants/Typography';

const FORMULA_CHARACTERS = [...'₀₁₂₃₄₅₆₇₈₉¹²³⁴⁵⁺⁻•→−°Å'];

it.each(Object.values(FONT_FAMILIES))('%s has every character of a formula', family => {
  const { cmap } = createFont(readFileSync(`assets/fonts/${family}.ttf`), { type: 'ttf' }).get();

  const missingCharacters = FORMULA_CHARACTERS.filter(character => !cmap[character.charCodeAt(0)]);

  expect(missingCharacters).toEqual([]);
});
