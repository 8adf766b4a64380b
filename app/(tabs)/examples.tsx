import { ExamplesScreen } from '@/src/features/examples/components/ExamplesScreen';
import { GUIDED_STEP_COUNTS } from '@/src/features/reactions/catalog';

export default function ExamplesRoute() {
  return <ExamplesScreen guidedStepCounts={GUIDED_STEP_COUNTS} />;
}
