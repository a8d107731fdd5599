import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { CutStrip } from '../../components/CutStrip';
import { Row } from '../../components/Row';
import { buildStripPath } from '../../domain/editor/waveformPaths';
import type { Project } from '../../domain/project';
import { spacing } from '../../theme/tokens';
import { formatDuration } from '../../utils/format';

/** The name, the durations and the strip of a list row. */
export function ProjectSummary({
  project: { name, durationMs, editSummary },
}: {
  project: Project;
}): ReactElement {
  return (
    <>
      <AppText weight="semibold" numberOfLines={2}>
        {name}
      </AppText>
      <Row isSpread gap={spacing.md}>
        <AppText variant="caption" color="textMuted" isNumeric>
          {formatDuration(durationMs)}
          {editSummary && (
            <>
              {'  →  '}
              <AppText variant="caption" weight="semibold" isNumeric>
                {formatDuration(editSummary.keptMs)}
              </AppText>
            </>
          )}
        </AppText>
        {editSummary && (
          <CutStrip
            path={buildStripPath(editSummary.cuts, durationMs)}
            style={styles.strip}
          />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  strip: { flex: 1, maxWidth: 120, height: 5 },
});
