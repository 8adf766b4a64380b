export { describeFormatError, MAX_SMILES_LENGTH } from './errors';
export type { FormatError } from './errors';
export { completeContent, parseText } from './parseText';
export { isSmiles } from './smilesSyntax';
export type { BuildResult, FormatName, MoleculeNotation, ReadResult, TextContent } from './types';
