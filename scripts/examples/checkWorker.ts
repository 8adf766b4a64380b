import { getExample } from '@/src/features/examples/catalog';
import { getGuidedReaction } from '@/src/features/reactions/catalog';

import type { CheckResult } from '../cli/checkResults';
import { checkReaction } from '../reactions/checkReaction';
import { createCheckContext, type CheckRequest } from './checkContext';
import { checkExample } from './checkExample';
import { CLAIMS } from './claims';

export function runExampleCheck(request: CheckRequest): CheckResult[] {
  const { exampleId } = request;
  return [checkExample(getExample(exampleId), CLAIMS[exampleId], createCheckContext(request))];
}

export function runReactionCheck(request: CheckRequest): CheckResult[] {
  return checkReaction(getGuidedReaction(request.exampleId), createCheckContext(request));
}
