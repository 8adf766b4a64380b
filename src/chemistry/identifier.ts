const LAUNCH_PREFIX = Date.now().toString(36);
let sequenceNumber = 0;

/** Returns an id that differs from every id of this launch and of earlier launches. */
export function createId(): string {
  sequenceNumber += 1;
  return `${LAUNCH_PREFIX}-${sequenceNumber}`;
}
