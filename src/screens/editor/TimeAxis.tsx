import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Row } from '../../components/Row';
import { getTimeAtFraction } from '../../domain/editor/viewport';
import type { TimeRange } from '../../domain/timeRange';
import { spacing } from '../../theme/tokens';
import { formatDuration } from '../../utils/format';

const LABEL_FRACTIONS = [0, 1 / 3, 2 / 3, 1];

export function TimeAxis({ viewport }: { viewport: TimeRange }): ReactElement {
  return (
    <Row aria-hidden isSpread style={styles.axis}>
      {LABEL_FRACTIONS.map(fraction => (
        <AppText key={fraction} variant="micro" color="textMuted" isNumeric>
          {formatDuration(getTimeAtFraction(viewport, fraction))}
        </AppText>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  axis: { paddingTop: spacing.sm, paddingBottom: 6 },
});
