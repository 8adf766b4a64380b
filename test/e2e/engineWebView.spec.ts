import { computeAngleDegrees, computeDistance } from '@/src/chemistry/geometry';
import { createFrameExpander } from '@/src/engine/frameDelta';
import { createNeuralPotential } from '@/src/potential/neuralPotential';
import { openEnginePage } from '@/test/support/e2e/enginePage';
import { expect, test } from '@/test/support/e2e/fixtures';
import { createConfig, METHANE, WATER } from '@/test/support/simulation';

const ADVANCE_TO_END = { type: 'advance', maxStepCount: 1000, timeBudgetMs: 60_000 } as const;

test.describe('the production WebView page', () => {
  for (const platform of ['ios', 'android'] as const) {
    test(`runs dynamics through the ${platform} message bridge`, async ({ page }) => {
      const engine = await openEnginePage(page, platform);
      await engine.readReply('ready');
      const config = createConfig(METHANE, { endStep: 200 });

      await engine.sendRequest({ type: 'start', revision: 7, config });
      await engine.sendRequest(ADVANCE_TO_END);

      const { revision, frame } = await engine.readReply('frame');
      expect(revision).toBe(7);
      expect(frame).toMatchObject({ status: 'completed', timePs: 0.1 });
      expect(frame.positions).not.toEqual(METHANE.positions);
      const expandFrame = createFrameExpander();
      expect(expandFrame(frame).topology.molecules).toMatchObject([{ formula: 'CH4' }]);
    });
  }

  test('relaxes water to its known shape', async ({ page }) => {
    const engine = await openEnginePage(page);
    await engine.readReply('ready');
    const stretchedWater = { ...WATER, positions: WATER.positions.map(value => 1.2 * value) };
    const config = createConfig(stretchedWater, { task: 'relaxation' });

    await engine.sendRequest({ type: 'start', revision: 1, config });
    await engine.sendRequest(ADVANCE_TO_END);

    const { frame } = await engine.readReply('frame');
    expect(frame.status).toBe('converged');
    expect(Math.abs(computeDistance(frame.positions, 0, 1) - 0.96)).toBeLessThan(0.02);
    expect(Math.abs(computeAngleDegrees(frame.positions, 1, 0, 2) - 104.5)).toBeLessThan(3);
  });

  test('gives the same energy as the potential in Node', async ({ page }) => {
    const engine = await openEnginePage(page);
    await engine.readReply('ready');
    const expected = createNeuralPotential().evaluate(WATER.elements, WATER.positions, 1);

    await engine.sendRequest({
      type: 'startTask',
      taskId: 1,
      name: 'evaluate',
      input: { structure: WATER, charge: 1 },
      timeBudgetMs: 60_000,
    });

    const { result } = await engine.readReply('taskResult');
    expect(result).toMatchObject({ energyEv: expect.closeTo(expected.energy, 3) });
  });

  test.describe('its content security policy', () => {
    test.use({ expectedConsoleMessage: /Content Security Policy/ });

    test('blocks network requests', async ({ page, baseURL }) => {
      await openEnginePage(page);

      const violatedDirective = await page.evaluate(
        url =>
          new Promise(resolve => {
            document.onsecuritypolicyviolation = event => resolve(event.effectiveDirective);
            fetch(url, { mode: 'no-cors' }).then(
              () => resolve(null),
              () => undefined
            );
          }),
        String(baseURL)
      );

      expect(violatedDirective).toBe('connect-src');
    });
  });

  test('starts in a WebView that refuses synchronous compilation', async ({ page }) => {
    await page.evaluate(`{
      WebAssembly.Module = function () { throw new RangeError('buffer size is larger than 4KB'); };
      undefined;
    }`);

    const engine = await openEnginePage(page);

    expect(await engine.readReply('ready')).toEqual({ type: 'ready' });
  });

  test('reports a WebView that miscompiles the kernel', async ({ page }) => {
    await page.evaluate(`{
      const { instantiate } = WebAssembly;
      WebAssembly.instantiate = async binary => {
        const { exports } = (await instantiate(binary)).instance;
        const evaluate = (...parameters) => 1.01 * exports.evaluate(...parameters);
        return { instance: { exports: { ...exports, evaluate } } };
      };
      undefined;
    }`);

    const engine = await openEnginePage(page, 'ios');

    expect(await engine.readReply('unavailable')).toMatchObject({ cause: 'referenceMismatch' });
  });

  test('reports a WebView without WebAssembly', async ({ page }) => {
    await page.evaluate('delete window.WebAssembly');

    const engine = await openEnginePage(page, 'ios');

    expect(await engine.readReply('unavailable')).toMatchObject({ cause: 'noWebAssembly' });
  });

  test('reports a WebView that cannot compile the kernel', async ({ page }) => {
    await page.evaluate(`{
      WebAssembly.validate = () => false;
      WebAssembly.instantiate = () => Promise.reject(new WebAssembly.CompileError('invalid opcode'));
      undefined;
    }`);

    const engine = await openEnginePage(page);

    expect(await engine.readReply('unavailable')).toMatchObject({ cause: 'outdatedWebView' });
  });
});
