import { ENGINE_SCRIPT } from '@/src/engine/generated/engineScript';
import type * as ScriptEntry from '@/src/engine/scriptEntry';

/** Starts the production engine script, sends it the encoded `requests` and returns its replies. */
export async function main(requests: string[]): Promise<string[]> {
  const { startEngine }: typeof ScriptEntry = new Function(
    `${ENGINE_SCRIPT}; return BondfireEngine;`
  )();
  const replies: string[] = [];
  const handleRequest = await startEngine(reply => replies.push(reply));
  requests.forEach(request => handleRequest?.(request));
  return replies;
}
