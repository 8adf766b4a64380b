import { AboutScreen } from '@/src/features/about/components/AboutScreen';

export default function AboutRoute() {
  return <AboutScreen />;
}
