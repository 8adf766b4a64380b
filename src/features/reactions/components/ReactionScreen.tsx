import { router, useLocalSearchParams } from 'expo-router';

import { EmptyState } from '@/src/components/ui/EmptyState';
import { ScreenHeader } from '@/src/components/ui/ScreenHeader';

import { findGuidedReaction } from '../catalog';
import { GuidedReactionView } from './GuidedReactionView';

function showExamples() {
  router.dismissTo('/examples');
}

/** Returns to the card or video that opened the reaction. A deep link has neither. */
function closeReaction() {
  if (router.canGoBack()) {
    router.back();
  } else {
    showExamples();
  }
}

export function ReactionScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const reaction = findGuidedReaction(id);

  if (reaction) {
    return <GuidedReactionView key={id} reaction={reaction} onClose={closeReaction} />;
  }
  return (
    <>
      <ScreenHeader title="Step by step" />
      <EmptyState
        icon="compass"
        title="There is no such reaction"
        action={{ label: 'Go to Examples', trailingIcon: 'arrow-right', onPress: showExamples }}
      />
    </>
  );
}
