export { NotFoundScreen as default } from '@/src/features/shell/components/NotFoundScreen';
