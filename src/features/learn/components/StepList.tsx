import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewInstance } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { SPACING } from '@/constants/Layout';
import { Button } from '@/src/components/ui/Button';
import { ListRow } from '@/src/components/ui/ListRow';
import { useTheme } from '@/src/context/theme';

import type { TutorialVideo } from '../catalog';
import type { PlaybackController } from '../PlaybackController';
import { formatClockTime } from '../time';

interface StepListProps {
  video: TutorialVideo;
  playback: PlaybackController;
}

/** The video's captions. The list follows playback, and a tap plays the video from that step. */
export function StepList({ video, playback }: StepListProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollViewInstance>(null);
  const [rowOffsets, setRowOffsets] = useState<Partial<Record<number, number>>>({});
  const isDragging = useRef(false);
  const currentIndex = useStore(playback.store, ({ positionSec }) =>
    video.steps.findLastIndex(step => step.startSec <= positionSec)
  );
  const currentOffset = rowOffsets[currentIndex] ?? 0;

  useEffect(() => {
    if (!isDragging.current) {
      scrollRef.current?.scrollTo({ y: currentOffset, animated: !isMotionReduced });
    }
  }, [currentOffset, isMotionReduced]);

  function playFrom(startSec: number) {
    playback.seekTo(startSec);
    playback.play();
  }

  return (
    <ScrollView
      ref={scrollRef}
      onScrollBeginDrag={() => (isDragging.current = true)}
      onScrollEndDrag={() => (isDragging.current = false)}
      style={[styles.list, { borderColor: colors.border }]}
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
    >
      {video.steps.map(({ text, startSec }, index) => (
        <View
          key={startSec}
          onLayout={({ nativeEvent: { layout } }) =>
            setRowOffsets(offsets => ({ ...offsets, [index]: layout.y }))
          }
          style={styles.row}
        >
          <ListRow
            title={text}
            detail={formatClockTime(startSec)}
            accessibilityLabel={`Step ${index + 1}: ${text}`}
            isAccented={index === currentIndex}
            onPress={() => playFrom(startSec)}
          />
        </View>
      ))}
      {video.isStreamed && (
        <Button
          label="Step by step"
          variant="tinted"
          shape="pill"
          trailingIcon="arrow-right"
          onPress={() => router.navigate(`/reaction/${video.id}`)}
          style={styles.reactionButton}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { borderTopWidth: StyleSheet.hairlineWidth },
  content: { paddingHorizontal: SPACING.lg },
  row: { paddingTop: SPACING.sm },
  reactionButton: { marginTop: SPACING.md },
});
