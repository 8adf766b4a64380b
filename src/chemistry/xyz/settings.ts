import {
  BOX_LENGTH_RANGE,
  isInRange,
  MAX_NOTE_LENGTH,
  TEMPERATURE_RANGE_K,
  type NumericRange,
} from '../limits';
import { RUN_SPEEDS, type SetupSettings } from '../system';
import { encodeText, type CommentFields } from './comment';
import type { XyzError } from './errors';
import { parseNumber } from './tokens';

/** The charge is separate, because every format has one. */
export type XyzSettings = Omit<SetupSettings, 'charge'>;

type SettingName = keyof XyzSettings;

interface SettingField<Value> {
  key: string;
  /** The valid values, for the user. */
  expected: string;
  /** Returns `undefined` for an invalid `token`. */
  parseValue(token: string): Value | undefined;
  formatValue(value: Value): string;
}

const BOOLEANS = new Map([
  ['t', true],
  ['true', true],
  ['f', false],
  ['false', false],
]);

/** The keys differ from `box`, `temperature` and `speed`, which other programs write. */
const SETTING_FIELDS: { [Name in SettingName]: SettingField<XyzSettings[Name]> } = {
  boxEnabled: createBooleanField('box_enabled'),
  boxLength: createNumberField('box_length', BOX_LENGTH_RANGE),
  targetTemperature: createNumberField('target_temperature', TEMPERATURE_RANGE_K),
  isInsulated: createBooleanField('insulated'),
  speed: {
    key: 'run_speed',
    expected: 'slow, normal or fast',
    parseValue: token => RUN_SPEEDS.find(speed => speed === token.toLowerCase()),
    formatValue: String,
  },
  note: {
    key: 'note',
    expected: `at most ${MAX_NOTE_LENGTH} characters`,
    parseValue: token => (token.length <= MAX_NOTE_LENGTH ? token : undefined),
    formatValue: encodeText,
  },
};

const SETTING_NAMES = Object.keys(SETTING_FIELDS) as SettingName[];

/** Returns space-separated `key=value` fields. An empty note is omitted. */
export function formatSettings(settings: XyzSettings): string {
  return SETTING_NAMES.filter(name => settings[name] !== '')
    .map(name => formatField(name, settings[name]))
    .join(' ');
}

/** `settings` has only the keys that the comment on `line` has. */
export function parseSettings(
  fields: CommentFields,
  line: number
): { settings: Partial<XyzSettings>; errors: XyzError[] } {
  const settings: Partial<XyzSettings> = {};
  const errors: XyzError[] = [];
  for (const name of SETTING_NAMES) {
    const { key, expected, parseValue } = SETTING_FIELDS[name];
    const token = fields.get(key);
    if (token === undefined) {
      continue;
    }
    const value = parseValue(token);
    if (value === undefined) {
      errors.push({ code: 'invalidSetting', line, key, token, expected });
    } else {
      Object.assign(settings, { [name]: value });
    }
  }
  return { settings, errors };
}

function formatField<Name extends SettingName>(name: Name, value: XyzSettings[Name]): string {
  const field = SETTING_FIELDS[name];
  return `${field.key}=${field.formatValue(value)}`;
}

function createBooleanField(key: string): SettingField<boolean> {
  return {
    key,
    expected: 'T or F',
    parseValue: token => BOOLEANS.get(token.toLowerCase()),
    formatValue: value => (value ? 'T' : 'F'),
  };
}

function createNumberField(key: string, range: NumericRange): SettingField<number> {
  return {
    key,
    expected: `a number from ${range.min} to ${range.max}`,
    parseValue(token) {
      const value = parseNumber(token);
      return value !== null && isInRange(value, range) ? value : undefined;
    },
    formatValue: String,
  };
}
