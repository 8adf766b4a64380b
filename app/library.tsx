export { LibrarySheet as default } from '@/src/features/library/components/LibrarySheet';
