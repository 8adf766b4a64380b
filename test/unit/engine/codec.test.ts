import { createFakePotential } from '@/dev/potential.fake';
import { decodeMessage, encodeMessage } from '@/src/engine/codec';
import type { EngineReply } from '@/src/engine/protocol';
import { SimulationDriver } from '@/src/engine/SimulationDriver';
import { createConfig, METHANE } from '@/test/support/simulation';

const FRAME = new SimulationDriver(createFakePotential(), createConfig(METHANE)).advance(25);

function createReply(bonds = FRAME.topology.bonds): EngineReply {
  return { type: 'frame', revision: 1, frame: { ...FRAME, topology: { bonds } } };
}

const EVERY_WORD = Uint16Array.from({ length: 2 ** 16 }, (_, index) => index);

describe('message codec', () => {
  it('restores a frame exactly, with its array types', () => {
    expect(decodeMessage(encodeMessage(createReply()))).toEqual(createReply());
  });

  it('keeps every bit pattern through a conversion to UTF-8', () => {
    const reply = createReply(EVERY_WORD);

    const convertedText = Buffer.from(encodeMessage(reply), 'utf8').toString('utf8');

    expect(decodeMessage(convertedText)).toEqual(reply);
  });

  it('writes no NUL, line terminator, surrogate or byte order mark', () => {
    const text = encodeMessage(createReply(EVERY_WORD));

    expect(text).not.toMatch(/[\0\n\r\u2028\u2029\ud800-\udfff\ufeff]/);
  });

  it('encodes only the visible part of a subarray', () => {
    const reply = createReply(EVERY_WORD.subarray(10, 14));

    expect(decodeMessage(encodeMessage(reply))).toEqual(reply);
  });
});
