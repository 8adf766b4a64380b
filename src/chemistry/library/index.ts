export { getLibraryStructure, LIBRARY_CATEGORIES } from './entry';
export type { LibraryCategory, LibraryEntry } from './entry';
export {
  findLibraryEntriesByFormula,
  findLibraryEntry,
  findLibraryIsomers,
  getLibraryEntry,
  getLibraryMolecule,
  listLibraryEntries,
} from './lookup';
export { findMoleculeNames } from './moleculeNames';
