import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { RadioMark } from '../../components/RadioMark';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { Touchable } from '../../components/Touchable';
import { spacing } from '../../theme/tokens';

interface ChoiceSheetProps<Option extends string> {
  title: string;
  options: readonly Option[];
  selectedOption: Option;
  getLabel(option: Option): string;
  onSelect(option: Option): void;
  onClose(): void;
}

export function ChoiceSheet<Option extends string>({
  title,
  options,
  selectedOption,
  getLabel,
  onSelect,
  onClose,
}: ChoiceSheetProps<Option>): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <View role="radiogroup">
        {options.map(option => (
          <Touchable
            key={option}
            role="radio"
            aria-checked={option === selectedOption}
            label={getLabel(option)}
            onPress={() => {
              onSelect(option);
              onClose();
            }}
          >
            <Row isSpread style={styles.option}>
              <AppText>{getLabel(option)}</AppText>
              <RadioMark isChecked={option === selectedOption} />
            </Row>
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: { paddingVertical: spacing.lg },
});
