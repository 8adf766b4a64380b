export { ReactionScreen as default } from '@/src/features/reactions/components/ReactionScreen';
