import { router, useIsFocused } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/Layout';
import { Button } from '@/src/components/ui/Button';
import { IconButton } from '@/src/components/ui/IconButton';
import { ScreenHeader } from '@/src/components/ui/ScreenHeader';
import { ControlText, FixedTextArea } from '@/src/components/ui/Text';
import { useReplaceConfirmation } from '@/src/features/examples/hooks/useReplaceConfirmation';
import { loadSystem } from '@/src/store/history';
import { setPreferences } from '@/src/store/preferences';

import type { TutorialVideo } from '../catalog';
import { DEFAULT_PLAYBACK_START } from '../PlaybackController';
import { Player } from './Player';

export function VideoScreen({ video }: { video: TutorialVideo }) {
  // A failed AVPlayer cannot be reused, so each retry mounts a new player.
  const [attempt, setAttempt] = useState({ index: 0, start: DEFAULT_PLAYBACK_START });
  const { requestReplace, replaceDialog } = useReplaceConfirmation();
  const isFocused = useIsFocused();

  function openStartingSystem() {
    loadSystem(video.createStartingSystem(), `Try ${video.title}`);
    setPreferences({ colorMode: 'element' });
    router.dismissTo('/');
  }

  function handleTry() {
    requestReplace({ title: video.title, onReplace: openStartingSystem });
  }

  return (
    <View style={styles.screen}>
      <ScreenHeader
        left={
          <IconButton
            icon="arrow-left"
            accessibilityLabel="Back"
            onPress={() => router.dismissTo('/learn')}
          />
        }
        center={
          <ControlText adjustsFontSizeToFit role="heading" font="bold" style={styles.title}>
            {video.title}
          </ControlText>
        }
        right={
          <Button
            label="Try it"
            shape="pill"
            size="small"
            onPress={handleTry}
            style={styles.action}
          />
        }
      />
      <FixedTextArea>
        <Player
          key={attempt.index}
          video={video}
          start={attempt.start}
          isCovered={!isFocused || replaceDialog !== null}
          onRetry={start => setAttempt({ index: attempt.index + 1, start })}
          onTry={handleTry}
        />
      </FixedTextArea>
      {replaceDialog}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  title: { alignSelf: 'stretch' },
  action: { marginLeft: SPACING.sm, marginRight: SPACING.md },
});
