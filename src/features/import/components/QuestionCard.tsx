import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/primitives/AppText';
import {Card} from '../../../components/primitives/Card';
import {Chip} from '../../../components/primitives/Chip';
import {ChipGroup} from '../../../components/primitives/ChipRow';

interface QuestionCardProps {
  question: string;
  hint?: string;
}

export function QuestionCard({
  question,
  hint,
  children,
}: PropsWithChildren<QuestionCardProps>): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <AppText role="heading" variant="cardTitle">
          {question}
        </AppText>
        {hint ? (
          <AppText variant="caption" color="textSubtle">
            {hint}
          </AppText>
        ) : null}
      </View>
      {children}
    </Card>
  );
}

interface RadioChipsProps<Value> {
  label: string;
  values: readonly Value[];
  selectedValue: Value | null;
  getLabel: (value: Value) => string;
  onSelect: (value: Value) => void;
}

export function RadioChips<Value extends string | number>({
  label,
  values,
  selectedValue,
  getLabel,
  onSelect,
}: RadioChipsProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label}>
      <ChipGroup>
        {values.map(value => (
          <Chip
            key={value}
            role="radio"
            label={getLabel(value)}
            isSelected={value === selectedValue}
            onPress={() => onSelect(value)}
          />
        ))}
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {gap: 8, paddingVertical: 12},
  heading: {gap: 2},
});
