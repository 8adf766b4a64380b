import type { IconName } from '@/src/components/ui/Icon';

export interface Tab {
  /** The route's file name in app/(tabs). */
  name: string;
  title: string;
  icon: IconName;
}

export const TABS: readonly Tab[] = [
  { name: 'index', title: 'Workspace', icon: 'hexagon' },
  { name: 'examples', title: 'Examples', icon: 'compass' },
  { name: 'saved', title: 'Saved', icon: 'bookmark' },
  { name: 'learn', title: 'Learn', icon: 'play-circle' },
  { name: 'about', title: 'About', icon: 'info' },
];
