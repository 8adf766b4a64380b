import type { ElementSymbol } from '../elements';
import type { Structure } from '../structure';
import type { Vector3 } from '../vector';
import type { Failure } from '../xyz/errors';
import type { XyzSettings } from '../xyz/settings';
import type { FormatError } from './errors';

export type FormatName =
  'xyz' | 'mol' | 'sdf' | 'pdb' | 'gaussian' | 'orca' | 'table' | 'smiles' | 'library';

/** What a text describes, ready for the Workspace. */
export interface TextContent {
  ok: true;
  format: FormatName;
  structure: Structure;
  /** 0 when the text gives none. */
  charge: number;
  /** The number of frames, models or molecules in the text. `structure` is the first. */
  frameCount: number;
  /** Those that an XYZ comment has. */
  settings?: Partial<XyzSettings>;
  /** The name of a library molecule. */
  name?: string;
}

export interface TableAtom {
  line: number;
  element: ElementSymbol;
  position: Vector3;
  formalCharge: number;
  /** The MOL code: 0 none, 1 singlet, 2 doublet, 3 triplet. */
  radicalCode: number;
  /** The sum of the bond orders, hydrogens included, or `null` for the element's usual one. */
  valence: number | null;
}

export interface TableBond {
  /** A wedge's narrow end is the first. */
  atomIndices: [number, number];
  type: 'single' | 'double' | 'triple' | 'aromatic' | 'wedgeUp' | 'wedgeDown';
}

/** The atoms and bonds of a MOL file. Hydrogens may be implicit. */
export interface ConnectionTable {
  atoms: TableAtom[];
  bonds: TableBond[];
  /** False when the positions are those of a drawing. */
  is3d: boolean;
}

export type MoleculeNotation = { smiles: string } | ConnectionTable;

/** A molecule that still needs the engine task `buildMolecule` for its hydrogens and positions. */
export interface PendingContent {
  ok: true;
  format: FormatName;
  notation: MoleculeNotation;
  frameCount: number;
}

export type FormatFailure = Failure<FormatError>;
export type BuildResult = { ok: true; structure: Structure; charge: number } | FormatFailure;
export type ReadResult = TextContent | FormatFailure;
