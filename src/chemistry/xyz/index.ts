export { describeXyzError, MAX_XYZ_MEGABYTES, MAX_XYZ_TEXT_LENGTH } from './errors';
export type { XyzError } from './errors';
export { formatSetupXyz, formatXyz } from './format';
export { canRepairHeader, repairHeader } from './header';
export { parseTrustedXyz, parseXyz } from './parse';
