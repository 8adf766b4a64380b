import { unparse } from 'papaparse';

import { formatAxisTitle, type ChartData } from './chartData';

/** Without it, Excel does not read the file as UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Papa Parse's default pattern misses a text of several lines. */
const FORMULA_PREFIX = /^[=+\-@\t\r]/;

const DECIMAL_COUNT = 4;

/**
 * Returns one row per x value and one column per series. A mark is noted in the first row at or
 * after it. A text that a spreadsheet would evaluate gets a leading apostrophe.
 */
export function formatChartCsv({ xAxis, yAxis, series, marks = [] }: ChartData): string {
  const columns = series.map(({ points }) => new Map(points.map(({ x, y }) => [x, y])));
  const xValues = [...new Set(columns.flatMap(column => [...column.keys()]))].sort((a, b) => a - b);
  const markRowIndices = marks.map(mark => xValues.findIndex(x => x >= mark.x));

  const fields = [xAxis, ...series.map(({ label }) => ({ ...yAxis, label }))].map(formatAxisTitle);
  const data: (number | string | null)[][] = xValues.map(x =>
    [x, ...columns.map(column => column.get(x) ?? null)].map(roundValue)
  );
  if (marks.length > 0) {
    fields.push('Note');
    data.forEach((row, rowIndex) => {
      const rowMarks = marks.filter((_, markIndex) => markRowIndices[markIndex] === rowIndex);
      row.push(rowMarks.map(mark => mark.label).join(' and '));
    });
  }
  return BYTE_ORDER_MARK + unparse({ fields, data }, { escapeFormulae: FORMULA_PREFIX });
}

function roundValue(value: number | null): number | null {
  return value === null ? null : Number(value.toFixed(DECIMAL_COUNT));
}
