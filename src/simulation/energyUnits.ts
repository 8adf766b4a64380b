export const ENERGY_UNITS = ['eV', 'kJ/mol'] as const;
export type EnergyUnit = (typeof ENERGY_UNITS)[number];

const UNITS_PER_EV: Record<EnergyUnit, number> = { eV: 1, 'kJ/mol': 96.485332 };

export function convertEnergy(energyEv: number, unit: EnergyUnit): number {
  return energyEv * UNITS_PER_EV[unit];
}
