import { parse } from 'papaparse';

import { formatChartCsv } from '@/src/components/ui/chartCsv';
import type { ChartData } from '@/src/components/ui/chartData';
import { createSeries, ENERGY_CHART } from '@/test/fixtures/chart';

function exportRows(changes: Partial<ChartData> = {}) {
  return parse<string[]>(formatChartCsv({ ...ENERGY_CHART, ...changes })).data;
}

it('has a unit in each header', () => {
  expect(exportRows()[0]).toEqual(['Time (ps)', 'H₂O (eV)']);
});

it('has the points of the chart', () => {
  expect(exportRows().slice(1).join(' ')).toBe('0,0 1,-1.25 2,2');
});

it('leaves a cell empty where a series has no value', () => {
  const series = [createSeries('A', [1, null, 3]), createSeries('B', [4, 5])];

  expect(exportRows({ series }).slice(1).join(' ')).toBe('0,1,4 1,,5 2,3,');
});

it('notes a mark in the first row after it', () => {
  const rows = exportRows({ marks: [{ x: 0.5, label: 'to 700 K' }] });

  expect(rows.map(row => row[2])).toEqual(['Note', '', 'to 700 K', '']);
});

it.each(['=1+1', '+1', '-A1', '@A1', '\t=1', '=1\n+1'])('escapes the label %j', label => {
  expect(exportRows({ series: [createSeries(label, [1])] })[0][1]).toBe(`'${label} (eV)`);
});

it('starts with a byte order mark', () => {
  expect(formatChartCsv(ENERGY_CHART)[0]).toBe('\uFEFF');
});
