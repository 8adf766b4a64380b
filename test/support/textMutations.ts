import fc from 'fast-check';

/** Generates copies of `original` in which up to four short spans are replaced by fragments. */
export function generateMutations(
  original: string,
  fragment: fc.Arbitrary<string>
): fc.Arbitrary<string> {
  const edit = fc.tuple(fc.nat(original.length), fc.nat(3), fragment);
  return fc
    .array(edit, { maxLength: 4 })
    .map(edits =>
      edits.reduce(
        (text, [offset, deleteCount, insertion]) =>
          text.slice(0, offset) + insertion + text.slice(offset + deleteCount),
        original
      )
    );
}
