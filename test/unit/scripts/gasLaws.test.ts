import { createFakePotential } from '@/dev/potential.fake';
import { measureCompressibility, measureSpeedRatios } from '@/scripts/gases/gasLaws';
import { createSystem } from '@/src/chemistry/system';
import { HYDROGEN } from '@/test/support/simulation';

it.each([measureCompressibility, measureSpeedRatios])('%p rejects an unstable run', measureGas => {
  const system = createSystem(HYDROGEN, { boxEnabled: true });

  expect(() => measureGas(createFakePotential({ returnsNaN: true }), system)).toThrow('unstable');
});
