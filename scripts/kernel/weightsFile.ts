import { readFileSync } from 'node:fs';

const HEADER_LENGTH_BYTES = 8;

interface ArrayEntry {
  shape: number[];
  data_offsets: [number, number];
}

export interface WeightsFile {
  /** The float32 values of all arrays. */
  data: Buffer;
  /** AssemblyScript that declares the file's constants, and each array's name, offset and shape. */
  layoutSource: string;
}

/** Reads a safetensors file: the length of a JSON header, that header, and the data. */
export function readWeightsFile(filePath: string): WeightsFile {
  const bytes = readFileSync(filePath);
  const dataOffset = HEADER_LENGTH_BYTES + Number(bytes.readBigUInt64LE());
  const header = JSON.parse(bytes.toString('utf8', HEADER_LENGTH_BYTES, dataOffset));
  const { __metadata__: constants, ...arrays } = header;
  const lines = [...declareConstants(constants), ...declareArrays(arrays)];
  return { data: bytes.subarray(dataOffset), layoutSource: `${lines.join('\n')}\n` };
}

function declareConstants(constants: Record<string, string>): string[] {
  return Object.entries(constants)
    .map(([name, text]) => `export const ${name}: ${/^\d+$/.test(text) ? 'i32' : 'f32'} = ${text};`)
    .sort();
}

function declareArrays(arrays: Record<string, ArrayEntry>): string[] {
  const declareColumn = (name: string, getValue: (entry: ArrayEntry) => number): string =>
    `export const ARRAY_${name}: i32[] = [${Object.values(arrays).map(getValue)}];`;
  return [
    `export const ARRAY_NAMES: string[] = ${JSON.stringify(Object.keys(arrays))};`,
    declareColumn('OFFSETS', entry => entry.data_offsets[0]),
    declareColumn('ROW_COUNTS', ({ shape }) => shape.slice(0, -1).reduce((a, b) => a * b, 1)),
    declareColumn('COLUMN_COUNTS', ({ shape }) => shape[shape.length - 1]),
  ];
}
