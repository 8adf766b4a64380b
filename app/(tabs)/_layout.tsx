export { AppTabs as default } from '@/src/features/shell/components/AppTabs';
