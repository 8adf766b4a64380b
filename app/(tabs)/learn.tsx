export { LearnScreen as default } from '@/src/features/learn/components/LearnScreen';
