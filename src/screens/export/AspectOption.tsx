import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { RadioMark } from '../../components/RadioMark';
import { Row } from '../../components/Row';
import { Touchable } from '../../components/Touchable';
import type { Aspect, Size } from '../../domain/crop';
import { colors, spacing } from '../../theme/tokens';
import { fitSize } from '../../utils/fitSize';
import { formatSize } from '../../utils/format';

const SHAPE_BOX = { width: 46, height: 36 };

interface AspectOptionProps {
  aspect: Aspect;
  outputSize: Size;
  isChecked: boolean;
  onPress(): void;
}

export function AspectOption({
  aspect,
  outputSize,
  isChecked,
  onPress,
}: AspectOptionProps): ReactElement {
  const { t } = useTranslation();
  const title = t(`aspect.${aspect}`);
  const sizeText = formatSize(outputSize);
  return (
    <Touchable
      role="radio"
      aria-checked={isChecked}
      label={`${title}, ${sizeText}`}
      onPress={onPress}
      style={styles.option}
    >
      <Card style={[styles.card, isChecked && styles.checkedCard]}>
        <Row isSpread style={styles.topRow}>
          <View
            style={[
              styles.shape,
              isChecked && styles.checkedShape,
              fitSize(outputSize, SHAPE_BOX),
            ]}
          />
          <RadioMark isChecked={isChecked} />
        </Row>
        <AppText weight="semibold" style={styles.title}>
          {title}
        </AppText>
        <AppText variant="caption" color="textMuted" isNumeric>
          {sizeText}
        </AppText>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: { flex: 1, alignSelf: 'stretch' },
  card: { flexGrow: 1, paddingVertical: spacing.md },
  checkedCard: {
    borderColor: colors.accent,
    backgroundColor: colors.accentTint,
  },
  topRow: { height: SHAPE_BOX.height, marginBottom: spacing.sm },
  shape: { borderWidth: 2, borderRadius: 5, borderColor: colors.textMuted },
  checkedShape: { borderColor: colors.accentText },
  title: { flexGrow: 1 },
});
