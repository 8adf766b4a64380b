import accuracy from '@/assets/model/accuracy.json';
import { AboutScreen } from '@/src/features/about/components/AboutScreen';

export default function AboutRoute() {
  return <AboutScreen accuracy={accuracy} />;
}
