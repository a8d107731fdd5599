import { memo, useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Message } from '../../components/Message';
import { Thumbnail } from '../../components/Thumbnail';
import { VideoSurface } from '../../components/VideoSurface';
import { useServices } from '../../context/ServicesContext';
import type { Project } from '../../domain/project';
import type { PlaybackController } from '../../services/playback/PlaybackController';
import { colors, radii } from '../../theme/tokens';

const BACKDROP_BLUR_RADIUS = 24;

interface SourcePreviewProps {
  project: Project;
  playback: PlaybackController;
  isSourceMissing: boolean;
}

/** The source video over a blurred still, which fills the unused space. */
export const SourcePreview = memo(function SourcePreviewView({
  project,
  playback,
  isSourceMissing,
}: SourcePreviewProps): ReactElement {
  const { t } = useTranslation();
  const { files, sources } = useServices();
  const [hasFailed, setHasFailed] = useState(false);
  const handleError = useCallback(async () => {
    // A deleted source has its own message, and recovers when it returns.
    setHasFailed(await sources.checkSource(project).catch(() => true));
  }, [sources, project]);
  const messageKey = isSourceMissing
    ? 'sourceMissing'
    : hasFailed && 'noPreview';

  return (
    <View style={styles.frame}>
      <Thumbnail
        project={project}
        blurRadius={BACKDROP_BLUR_RADIUS}
        style={styles.backdrop}
      />
      {messageKey ? (
        <Message
          isCompact
          title={t(`editor.${messageKey}.title`)}
          detail={t(`editor.${messageKey}.detail`)}
        />
      ) : (
        <VideoSurface
          uri={files.getSourceUri(project)}
          playback={playback}
          onError={handleError}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.black,
  },
  backdrop: { ...StyleSheet.absoluteFill, opacity: 0.22 },
});
