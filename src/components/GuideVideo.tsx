import { useEvent } from 'expo';
import { Image } from 'expo-image';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useServices } from '../contexts/ServicesContext';
import type { VideoUrl } from '../data/guide';
import { VIDEO_STILLS } from '../data/guide/videoStills';
import { Notice } from './Notice';

const FRAME_CLASS = 'aspect-video overflow-hidden rounded-xl border-2 border-outline bg-wall';

interface StreamProps {
  sourceUrl: string;
  still: ReactNode;
  onRetry(): void;
}

function Stream({ sourceUrl, still, onRetry }: StreamProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  const player = useVideoPlayer(sourceUrl, (newPlayer) => {
    newPlayer.loop = true;
    newPlayer.muted = true;
    // iOS would stop the user's music, even for a muted clip.
    newPlayer.audioMixingMode = 'mixWithOthers';
  });
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const [hasLoaded, setHasLoaded] = useState(false);
  if (status === 'readyToPlay' && !hasLoaded) setHasLoaded(true);
  useEffect(() => {
    if (hasLoaded && !isMotionReduced) player.play();
  }, [hasLoaded, isMotionReduced, player]);

  return (
    <>
      <View className={FRAME_CLASS}>
        <VideoView
          player={player}
          playsInline
          surfaceType="textureView"
          style={{ width: '100%', height: '100%' }}
        />
        {(!hasLoaded || status === 'error') && still}
      </View>
      {status === 'error' && (
        <Notice
          tone="muted"
          icon="cloud-offline-outline"
          title="The video needs a connection"
          message="Everything in it is also written below."
          actions={[{ label: 'Retry', onPress: onRetry }]}
        />
      )}
    </>
  );
}

interface GuideVideoProps {
  title: string;
  videoUrl: VideoUrl;
}

/** Streams a captioned clip. A still that ships with the app stands in while it cannot. */
export function GuideVideo({ title, videoUrl }: GuideVideoProps): ReactNode {
  const { videoBaseUrl } = useServices().platform;
  const [attemptCount, setAttemptCount] = useState(0);
  const still = (
    <Image
      source={VIDEO_STILLS[videoUrl]}
      accessibilityLabel={title}
      style={StyleSheet.absoluteFill}
    />
  );
  if (!videoBaseUrl) return <View className={FRAME_CLASS}>{still}</View>;
  return (
    <Stream
      key={`${videoUrl}#${attemptCount}`}
      sourceUrl={videoBaseUrl + videoUrl}
      still={still}
      onRetry={() => setAttemptCount(attemptCount + 1)}
    />
  );
}
