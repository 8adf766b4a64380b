import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { formatXyz, parseXyz } from '@/src/chemistry/xyz';
import { WATER } from '@/test/support/simulation';

const directory = mkdtempSync(path.join(tmpdir(), 'bondfire-test-'));
const waterPath = writeInput('water.xyz', formatXyz(WATER));

afterAll(() => rmSync(directory, { recursive: true }));

function writeInput(fileName: string, text: string): string {
  const filePath = path.join(directory, fileName);
  writeFileSync(filePath, text);
  return filePath;
}

function runScript(name: string, ...scriptArguments: string[]) {
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    ['--import', 'tsx', `scripts/${name}.ts`, ...scriptArguments],
    { encoding: 'utf8' }
  );
  const lines = stdout.split('\n').filter(line => line !== '');
  return { status, stderr, records: lines.map((line): unknown => JSON.parse(line)) };
}

describe('evaluate', () => {
  it('prints a result or the errors for each file, in order', () => {
    const xenonPath = writeInput('xenon.xyz', '1\n\nXe 0 0 0\n');
    const hydroxidePath = writeInput('hydroxide.xyz', '2\ncharge=-1\nO 0 0 0\nH 0 0 1\n');
    const force = [expect.any(Number), expect.any(Number), expect.any(Number)];

    const { records } = runScript('evaluate', xenonPath, 'missing.xyz', hydroxidePath);

    expect(records).toEqual([
      { errors: [{ line: 3, message: 'Line 3: unknown element “Xe”' }] },
      { errors: [{ line: 0, message: expect.stringContaining('Cannot read missing.xyz') }] },
      {
        formula: 'HO',
        elements: ['O', 'H'],
        positions: [
          [0, 0, 0],
          [0, 0, 1],
        ],
        charge: -1,
        energyEv: expect.any(Number),
        forces: [force, force],
        partialCharges: [expect.any(Number), expect.any(Number)],
        bonds: [{ atoms: [0, 1], order: 1 }],
        molecules: [{ formula: 'HO', charge: -1, label: 'OH⁻', atomIndices: [0, 1] }],
      },
    ]);
  });
});

describe('simulate', () => {
  it('runs an example', () => {
    const { records } = runScript('simulate', '--example', 'water-formation', '--duration', '0.01');

    expect(records).toMatchObject([{ status: 'completed', timePs: 0.01 }]);
  });

  it('prints the events as the Timeline writes them', () => {
    const { records } = runScript('simulate', '--example', 'neutralisation', '--duration', '0.5');

    expect(records).toMatchObject([
      { events: [{ timePs: expect.any(Number), equation: 'H₃O⁺ + OH⁻ → 2 H₂O' }] },
    ]);
  });

  it('writes the trajectory at the given interval', () => {
    const outputPath = path.join(directory, 'trajectory.xyz');
    const options = ['--trajectory', outputPath, '--trajectory-interval', '20'];

    runScript('simulate', waterPath, '--duration', '0.03', ...options);

    expect(parseXyz(readFileSync(outputPath, 'utf8'))).toMatchObject({ ok: true, frameCount: 4 });
  });

  it('reports a structure that is larger than the box', () => {
    const pairPath = writeInput('pair.xyz', '2\n\nH 0 0 0\nH 9 0 0\n');

    const { records } = runScript('simulate', pairPath, '--box-length', '5');

    expect(records).toEqual([{ errors: [{ line: 0, message: 'Structure larger than box' }] }]);
  });

  it.each([
    ['Expected a number from 0', [waterPath, '--duration', '2ps']],
    ['give either files or --example', ['--relax']],
    ['must not be one of the input files', [waterPath, '--trajectory', waterPath]],
  ])('fails with "%s"', (expectedMessage, scriptArguments) => {
    expect(runScript('simulate', ...scriptArguments)).toEqual({
      status: 1,
      stderr: expect.stringContaining(expectedMessage),
      records: [],
    });
  });
});

describe('experiment', () => {
  it('prints a path or the errors for each file, in order', () => {
    const atomPath = writeInput('atom.xyz', '1\n\nH 0 0 0\n');

    const { records } = runScript('experiment', 'path', atomPath, waterPath, '--break', '0,1');

    expect(records).toMatchObject([
      { errors: [{ line: 0, message: expect.stringContaining('no atom 1') }] },
      {
        equation: 'H₂O → OH• + H•',
        activationEnergyKjPerMol: expect.closeTo(525, -2),
        reactionEnergyKjPerMol: expect.closeTo(525, -2),
        points: expect.arrayContaining([{ value: 0, energyKjPerMol: 0 }]),
      },
    ]);
  });
});
