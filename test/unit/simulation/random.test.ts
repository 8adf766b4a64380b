import { RandomGenerator } from '@/src/simulation/random';
import { computeMean } from '@/src/simulation/statistics';
import { computeVariance } from '@/test/support/simulation';

function drawSamples(draw: () => number, sampleCount = 50_000): number[] {
  return Array.from({ length: sampleCount }, draw);
}

describe('RandomGenerator', () => {
  it('gives different numbers for different seeds', () => {
    expect(new RandomGenerator(1).drawUniform()).not.toBe(new RandomGenerator(2).drawUniform());
  });

  it('starts a stream with the same number whatever was drawn before', () => {
    const usedGenerator = new RandomGenerator(7);
    const newGenerator = new RandomGenerator(7);
    drawSamples(() => usedGenerator.drawNormal(), 10);

    usedGenerator.selectStream(42);
    newGenerator.selectStream(42);

    expect(usedGenerator.drawUniform()).toBe(newGenerator.drawUniform());
  });

  it('gives uncorrelated numbers in consecutive streams', () => {
    const random = new RandomGenerator(0);
    let streamIndex = 0;
    const samples = drawSamples(() => {
      random.selectStream(streamIndex++);
      return random.drawNormal();
    });

    const products = samples.slice(1).map((sample, index) => sample * samples[index]);

    expect(Math.abs(computeMean(products))).toBeLessThan(0.02);
  });

  it('draws normal numbers with mean 0 and variance 1', () => {
    const random = new RandomGenerator(1);

    const samples = drawSamples(() => random.drawNormal());

    expect(computeMean(samples)).toBeCloseTo(0, 1);
    expect(computeVariance(samples)).toBeCloseTo(1, 1);
  });

  it.each([2, 8, 899])('draws χ² numbers with mean k and variance 2k for k = %i', degrees => {
    const buffer = new Float64Array(50_000);

    new RandomGenerator(1).fillChiSquared(buffer, degrees);

    const samples = [...buffer];

    expect(computeMean(samples) / degrees).toBeCloseTo(1, 1);
    expect(computeVariance(samples) / (2 * degrees)).toBeCloseTo(1, 1);
  });
});
