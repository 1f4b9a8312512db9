import { ACTIVITY_SPORTS } from '@tercet/core';
import { StyleSheet, View } from 'react-native';
import { Chips, Text } from '../../../components/ui/index.js';
import { useTranslate } from '../../../hooks/useTranslate.js';
import { GUTTER } from '../../../theme/index.js';

export function SportQuestion({ about, label, onAnswer }) {
  const t = useTranslate();
  const options = ACTIVITY_SPORTS.map(value => ({ value, label: t(`sports.${value}`) }));
  return (
    <View style={styles.question}>
      <Text>{about}</Text>
      <Chips fill label={label} options={options} onChange={onAnswer} />
    </View>
  );
}

const styles = StyleSheet.create({
  question: { gap: 12, padding: GUTTER },
});
