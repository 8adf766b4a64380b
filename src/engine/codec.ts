import type { EngineReply, EngineRequest } from './protocol';

// A message is JSON in which each typed array is a string with one UTF-16 code unit per two bytes.
// It is exact, and Hermes decodes it about three times faster than base64 or decimal numbers.

type Message = EngineRequest | EngineReply;

const ARRAY_CONSTRUCTORS = { Float64Array, Float32Array, Int16Array, Uint16Array };

interface PackedArray {
  arrayType: keyof typeof ARRAY_CONSTRUCTORS;
  codeUnits: string;
}

/** Keeps `String.fromCharCode` below every engine's limit on the argument count. */
const CHUNK_LENGTH = 8192;

/** Line separators, surrogates and noncharacters, which a native bridge may alter. */
const UNSAFE_CODE_UNITS = /[\u2028\u2029\ud800-\udfff\ufdd0-\uffff]/g;

export function encodeMessage(message: Message): string {
  const json = JSON.stringify(message, (_key, value: unknown) =>
    ArrayBuffer.isView(value) ? packArray(value) : value
  );
  return json.replace(UNSAFE_CODE_UNITS, unit => `\\u${unit.charCodeAt(0).toString(16)}`);
}

export function decodeMessage<T extends Message>(text: string): T {
  return JSON.parse(text, (_key, value: unknown) =>
    isPackedArray(value) ? unpackArray(value) : value
  );
}

function packArray(array: ArrayBufferView): PackedArray {
  const arrayType = array.constructor.name;
  if (!isArrayType(arrayType)) {
    throw new TypeError(
      `array must be one of ${Object.keys(ARRAY_CONSTRUCTORS).join(', ')}, got ${arrayType}`
    );
  }
  const words = new Uint16Array(array.buffer, array.byteOffset, array.byteLength / 2);
  let codeUnits = '';
  for (let start = 0; start < words.length; start += CHUNK_LENGTH) {
    const chunk = words.subarray(start, start + CHUNK_LENGTH);
    codeUnits += Reflect.apply(String.fromCharCode, null, chunk);
  }
  return { arrayType, codeUnits };
}

function unpackArray({ arrayType, codeUnits }: PackedArray): ArrayBufferView {
  const wordCount = codeUnits.length;
  const words = new Uint16Array(wordCount);
  for (let index = 0; index < wordCount; index++) {
    words[index] = codeUnits.charCodeAt(index);
  }
  return new ARRAY_CONSTRUCTORS[arrayType](words.buffer);
}

function isArrayType(name: string): name is PackedArray['arrayType'] {
  return name in ARRAY_CONSTRUCTORS;
}

function isPackedArray(value: unknown): value is PackedArray {
  return typeof value === 'object' && value !== null && 'arrayType' in value;
}
