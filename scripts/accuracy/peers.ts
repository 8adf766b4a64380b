import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { PEERS, type PeerInterpreters } from '../bench/peers';
import type { MethodEnergies } from './reactions';

const SCRIPT_PATH = path.join(__dirname, '../../training/score_peers.py');

/** ReaxFF's parameters cover only C, H and O. */
export const SCORED_PEERS = PEERS.filter(({ id }) => id !== 'reaxff');

/** Evaluates the species of a benchmark file with each peer that has an interpreter. */
export function evaluatePeers(filePath: string, interpreters: PeerInterpreters): MethodEnergies[] {
  return SCORED_PEERS.flatMap(({ id, label }) => {
    const interpreter = interpreters[id];
    if (!interpreter) {
      return [];
    }
    const output = execFileSync(interpreter, [SCRIPT_PATH, id, filePath], { encoding: 'utf8' });
    return [{ label, energiesEv: JSON.parse(output) }];
  });
}
