import type { Entry } from './content';

export interface CreditGroup {
  title: string;
  entries: Entry[];
  /** Shown under the entries. */
  note?: string;
}

export const TRAINING_CREDITS: CreditGroup[] = [
  {
    title: 'Our own calculations',
    entries: [
      {
        title: 'ωB97M-D3(BJ)',
        description:
          'Density functional theory (DFT), run with PySCF on molecules, radicals and ions of all 14 elements.',
      },
    ],
  },
  {
    title: 'Public DFT data',
    entries: [
      {
        title: 'Hydrogen combustion',
        description: 'Guan and others, doi:10.1038/s41597-022-01330-5',
        detail: 'CC BY 4.0',
      },
      {
        title: 'PYSEQM reactive set',
        description: '© 2020 Triad National Security, LLC',
        detail: 'BSD-3',
      },
      {
        title: 'SN2 reactions',
        description: 'Unke and Meuwly, doi:10.1021/acs.jctc.9b00181',
        detail: 'CC BY 4.0',
      },
      {
        title: 'COLL',
        description: 'Gasteiger, Giri, Margraf and Günnemann, arXiv:2011.14115',
        detail: 'CC BY 4.0',
      },
      {
        title: 'Transition1x',
        description:
          'Schreiner and others, doi:10.1038/s41597-022-01870-w, as prepared by Chenru Duan',
        detail: 'MIT',
      },
      {
        title: 'COMP6',
        description: 'Smith, Isayev and Roitberg, doi:10.1063/1.5023802',
        detail: 'MIT',
      },
    ],
    note: 'We converted the units of these sets, rounded them and used a selection of each.',
  },
  {
    title: 'Public interaction and conformer energies',
    entries: [
      { title: 'NCI Atlas', description: 'Řezáč, Kříž and Nováček', detail: 'CC BY 4.0' },
      {
        title: 'Ions with water',
        description: 'Heindel, Kim, M. Head-Gordon and T. Head-Gordon',
        detail: 'CC0',
      },
      {
        title: 'MB-nrg ions and charged dipeptides',
        description: 'The Paesani group',
        detail: 'CC BY 4.0',
      },
      {
        title: 'Drug-like conformers',
        description: 'Folmsbee and Hutchison, doi:10.1002/qua.26381',
        detail: 'MIT',
      },
      {
        title: 'Torsion scans',
        description: 'Behara and others, doi:10.1021/acs.jpcb.4c03167',
        detail: 'MIT',
      },
      {
        title: 'Fullerene isomers',
        description: 'Liu, Jin and Liu, doi:10.1038/s41524-024-01410-7',
        detail: 'MIT',
      },
    ],
    note: 'We converted the units of these sets too, and used a selection of each.',
  },
  {
    title: 'Model-labelled structures',
    entries: [
      { title: 'AIMNet2', description: 'Anstine, Zubatyuk and Isayev' },
      { title: 'GFN2-xTB', description: 'Bannwarth, Ehlert and Grimme' },
      { title: 'Polarisable ions', description: 'Our own model of salt crystals' },
    ],
    note: 'These faster models labelled structures where DFT data is scarce. None is part of the app.',
  },
];

const MIT_LICENCE = [
  'Permission is hereby granted, free of charge, to any person obtaining a copy of this software and associated documentation files (the “Software”), to deal in the Software without restriction, including without limitation the rights to use, copy, modify, merge, publish, distribute, sublicense, and/or sell copies of the Software, and to permit persons to whom the Software is furnished to do so, subject to the following conditions:',
  'The above copyright notice and this permission notice shall be included in all copies or substantial portions of the Software.',
  'THE SOFTWARE IS PROVIDED “AS IS”, WITHOUT WARRANTY OF ANY KIND, EXPRESS OR IMPLIED, INCLUDING BUT NOT LIMITED TO THE WARRANTIES OF MERCHANTABILITY, FITNESS FOR A PARTICULAR PURPOSE AND NONINFRINGEMENT. IN NO EVENT SHALL THE AUTHORS OR COPYRIGHT HOLDERS BE LIABLE FOR ANY CLAIM, DAMAGES OR OTHER LIABILITY, WHETHER IN AN ACTION OF CONTRACT, TORT OR OTHERWISE, ARISING FROM, OUT OF OR IN CONNECTION WITH THE SOFTWARE OR THE USE OR OTHER DEALINGS IN THE SOFTWARE.',
].join('\n\n');

const ISC_LICENCE = [
  'Permission to use, copy, modify, and/or distribute this software for any purpose with or without fee is hereby granted, provided that the above copyright notice and this permission notice appear in all copies.',
  'THE SOFTWARE IS PROVIDED “AS IS” AND THE AUTHOR DISCLAIMS ALL WARRANTIES WITH REGARD TO THIS SOFTWARE INCLUDING ALL IMPLIED WARRANTIES OF MERCHANTABILITY AND FITNESS. IN NO EVENT SHALL THE AUTHOR BE LIABLE FOR ANY SPECIAL, DIRECT, INDIRECT, OR CONSEQUENTIAL DAMAGES OR ANY DAMAGES WHATSOEVER RESULTING FROM LOSS OF USE, DATA OR PROFITS, WHETHER IN AN ACTION OF CONTRACT, NEGLIGENCE OR OTHER TORTIOUS ACTION, ARISING OUT OF OR IN CONNECTION WITH THE USE OR PERFORMANCE OF THIS SOFTWARE.',
].join('\n\n');

const BSD_LICENCE = [
  'Redistribution and use in source and binary forms, with or without modification, are permitted provided that the following conditions are met:',
  '1. Redistributions of source code must retain the above copyright notice, this list of conditions and the following disclaimer.',
  '2. Redistributions in binary form must reproduce the above copyright notice, this list of conditions and the following disclaimer in the documentation and/or other materials provided with the distribution.',
  '3. Neither the name of the copyright holder nor the names of its contributors may be used to endorse or promote products derived from this software without specific prior written permission.',
  'THIS SOFTWARE IS PROVIDED BY THE COPYRIGHT HOLDERS AND CONTRIBUTORS “AS IS” AND ANY EXPRESS OR IMPLIED WARRANTIES, INCLUDING, BUT NOT LIMITED TO, THE IMPLIED WARRANTIES OF MERCHANTABILITY AND FITNESS FOR A PARTICULAR PURPOSE ARE DISCLAIMED. IN NO EVENT SHALL THE COPYRIGHT OWNER OR CONTRIBUTORS BE LIABLE FOR ANY DIRECT, INDIRECT, INCIDENTAL, SPECIAL, EXEMPLARY, OR CONSEQUENTIAL DAMAGES (INCLUDING, BUT NOT LIMITED TO, PROCUREMENT OF SUBSTITUTE GOODS OR SERVICES; LOSS OF USE, DATA, OR PROFITS; OR BUSINESS INTERRUPTION) HOWEVER CAUSED AND ON ANY THEORY OF LIABILITY, WHETHER IN CONTRACT, STRICT LIABILITY, OR TORT (INCLUDING NEGLIGENCE OR OTHERWISE) ARISING IN ANY WAY OUT OF THE USE OF THIS SOFTWARE, EVEN IF ADVISED OF THE POSSIBILITY OF SUCH DAMAGE.',
].join('\n\n');

export const LICENCE_CREDITS: CreditGroup[] = [
  {
    title: 'SIL Open Font License 1.1',
    entries: [
      {
        title: 'Open Sauce One',
        description:
          '© 2020 The Open Sauce One Authors. We added subscripts, superscripts and two symbols.',
      },
      {
        title: 'Space Mono',
        description: '© 2016 The Space Mono Project Authors. We added superscript signs.',
      },
    ],
    note: 'The full licence is at openfontlicense.org.',
  },
  {
    title: 'MIT License',
    entries: [
      { title: 'React and React Native', description: '© Meta Platforms, Inc. and affiliates' },
      { title: 'Expo', description: '© 650 Industries, Inc.' },
      { title: 'three.js', description: '© three.js authors' },
      { title: 'Reanimated, Gesture Handler and Screens', description: '© Software Mansion' },
      { title: 'Async Storage and WebView', description: '© Facebook, Inc.' },
      { title: 'React Native SVG', description: '© Horcrux' },
      { title: 'Safe Area Context', description: '© Th3rd Wave' },
      { title: 'FlashList', description: '© Shopify Inc.' },
      { title: 'Feather icons', description: '© Cole Bemis' },
      { title: 'Zustand', description: '© Paul Henschel' },
      { title: 'Zod', description: '© Colin McDonnell' },
      { title: 'date-fns', description: '© Sasha Koss and Lesha Koss' },
      { title: 'base64-js', description: '© Jameson Little' },
      { title: 'View Shot', description: '© Gaëtan Renaudeau' },
      { title: 'Papa Parse', description: '© Matthew Holt' },
      { title: 'ml-matrix', description: '© Michaël Zasso' },
      { title: 'MiniSearch', description: '© Luca Ongaro' },
      { title: 'fastest-levenshtein', description: '© Kasper Unn Weihe' },
    ],
    note: MIT_LICENCE,
  },
  {
    title: 'ISC License',
    entries: [{ title: 'D3', description: '© Mike Bostock' }],
    note: ISC_LICENCE,
  },
  {
    title: 'BSD 3-Clause License',
    entries: [{ title: 'OpenChemLib', description: '© 2015–2017 cheminfo' }],
    note: BSD_LICENCE,
  },
];
