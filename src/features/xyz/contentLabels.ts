import type { FormatName, TextContent } from '@/src/chemistry/formats';
import { formatAtomCount, formatCharge } from '@/src/chemistry/labels';
import type { SystemState } from '@/src/chemistry/system';

const FORMAT_LABELS: Record<FormatName, string> = {
  xyz: 'XYZ',
  mol: 'MOL',
  sdf: 'SDF',
  pdb: 'PDB',
  gaussian: 'Gaussian',
  orca: 'ORCA',
  table: 'Table',
  smiles: 'SMILES',
  library: 'Library',
};

const FRAME_NOUNS: Partial<Record<FormatName, string>> = { xyz: 'frames', pdb: 'models' };

export function getFormatLabel(format: FormatName): string {
  return FORMAT_LABELS[format];
}

/** Returns the lines of the preview: what the text holds, and what it would do to `system`. */
export function describeContent(
  content: TextContent,
  system: Pick<SystemState, 'charge'>
): string[] {
  const { format, structure, charge, frameCount } = content;
  const lines = [`${formatAtomCount(structure.elements.length)} · charge ${formatCharge(charge)}`];
  if (system.charge !== 0) {
    lines.push(`Append gives charge ${formatCharge(system.charge + charge)}`);
  }
  const settings = listSettings(content);
  if (settings.length > 0) {
    lines.push(`Replace sets ${settings.join(', ')}`);
  }
  if (frameCount > 1) {
    lines.push(`Loads the first of ${frameCount} ${FRAME_NOUNS[format] ?? 'molecules'}`);
  }
  if (format === 'pdb' && !structure.elements.includes('H')) {
    lines.push('This file lists no hydrogens');
  }
  return lines;
}

function listSettings({ settings = {} }: TextContent): string[] {
  const { targetTemperature, boxEnabled, boxLength, isInsulated, speed } = settings;
  const box = boxLength === undefined ? 'a box' : `${boxLength}\u00A0Å box`;
  return [
    targetTemperature !== undefined && `${targetTemperature}\u00A0K`,
    boxEnabled !== undefined && (boxEnabled ? box : 'no box'),
    isInsulated === true && 'Insulated',
    speed !== undefined && `${speed} speed`,
  ].filter(label => label !== false);
}
