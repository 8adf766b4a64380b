import { ExamplesScreen } from '@/src/features/examples/components/ExamplesScreen';

export default function ExamplesRoute() {
  return <ExamplesScreen guidedStepCounts={{}} />;
}
