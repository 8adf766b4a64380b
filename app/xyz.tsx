export { XyzSheet as default } from '@/src/features/xyz/components/XyzSheet';
