// Experimental values by library name. docs/experiments.md cites their sources.

/** Every fundamental in cm⁻¹, ascending, with a degenerate one repeated (Shimanouchi). */
export const FUNDAMENTALS: Record<string, number[]> = {
  Water: [1595, 3657, 3756],
  Ammonia: [950, 1627, 1627, 3337, 3444, 3444],
  Methane: [1306, 1306, 1306, 1534, 1534, 2917, 3019, 3019, 3019],
  Methanal: [1167, 1249, 1500, 1746, 2783, 2843],
  'Hydrogen cyanide': [712, 712, 2097, 3311],
  'Hydrogen sulfide': [1183, 2615, 2626],
  Ethyne: [612, 612, 730, 730, 1974, 3289, 3374],
  Ethene: [826, 943, 949, 1023, 1236, 1342, 1444, 1623, 2989, 3026, 3103, 3106],
  Chloromethane: [732, 1017, 1017, 1355, 1452, 1452, 2937, 3039, 3039],
  'Formic acid': [625, 638, 1033, 1105, 1229, 1387, 1770, 2943, 3570],
};

/** Of the gas at 298 K, in the source's kcal/mol (G2/97). */
export const FORMATION_ENTHALPIES_KCAL_PER_MOL: Record<string, number> = {
  Water: -57.8,
  Ammonia: -11.0,
  'Hydrogen chloride': -22.1,
  'Hydrogen fluoride': -65.1,
  'Hydrogen sulfide': -4.9,
  'Hydrogen peroxide': -32.5,
  'Hydrogen cyanide': 31.5,
  'Carbon monoxide': -26.4,
  'Carbon dioxide': -94.1,
  'Nitric oxide': 21.6,
  'Nitrogen dioxide': 7.9,
  'Sulfur dioxide': -71.0,
  Phosphine: 1.3,
  Silane: 8.2,
  'Sodium chloride': -43.6,
  Methane: -17.9,
  Ethane: -20.1,
  Propane: -25.0,
  Butane: -30.0,
  Ethene: 12.5,
  Propene: 4.8,
  Ethyne: 54.2,
  Benzene: 19.7,
  Methanol: -48.0,
  Ethanol: -56.2,
  Methanal: -26.0,
  Acetone: -51.9,
  'Acetic acid': -103.4,
  Methylamine: -5.5,
  Chloromethane: -19.6,
};
