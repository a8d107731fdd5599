import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';

interface FootnoteProps {
  icon: IconName;
  text: string;
}

/** One muted line above a screen's main button. */
export function Footnote({ icon, text }: FootnoteProps): ReactElement {
  return (
    <Row style={styles.footnote}>
      <Icon name={icon} size={15} color="textMuted" />
      <AppText variant="caption" color="textMuted">
        {text}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  footnote: { justifyContent: 'center', paddingBottom: spacing.xs },
});
