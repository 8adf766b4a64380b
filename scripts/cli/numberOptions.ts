import { InvalidArgumentError } from 'commander';

import { isInRange, type NumericRange } from '@/src/chemistry/limits';

/** Returns a commander option parser that accepts only numbers within `range`. */
export function createNumberParser(range: NumericRange, { isInteger = false } = {}) {
  return (text: string): number => {
    const value = text.trim() === '' ? NaN : Number(text);
    if (!isInRange(value, range) || (isInteger && !Number.isInteger(value))) {
      const kind = isInteger ? 'an integer' : 'a number';
      throw new InvalidArgumentError(`Expected ${kind} from ${range.min} to ${range.max}.`);
    }
    return value;
  };
}

export const parseSeed = createNumberParser({ min: 0, max: 2 ** 32 - 1 }, { isInteger: true });
