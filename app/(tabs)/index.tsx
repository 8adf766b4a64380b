export { WorkspaceScreen as default } from '@/src/features/workspace/components/WorkspaceScreen';
