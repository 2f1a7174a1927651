import {StyleSheet, View} from 'react-native';
import type {Palette} from '../constant';
import {FACT_SEPARATOR, type Fact} from '../localization';
import {AppText} from './AppText';

interface FactsProps {
  facts: Fact[];
  tone?: keyof Palette;
}

/** A line of short facts that wraps between them, never inside one. */
export function Facts({facts, tone = 'muted'}: FactsProps) {
  const known = facts.filter(Boolean);
  return (
    <View style={styles.line}>
      {known.map((fact, index) => (
        <AppText key={index} variant="caption" tone={tone}>
          {index < known.length - 1 ? fact + FACT_SEPARATOR : fact}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {flexDirection: 'row', flexWrap: 'wrap'},
});
