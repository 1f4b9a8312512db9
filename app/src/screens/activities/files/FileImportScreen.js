import { FlatList, StyleSheet, View } from 'react-native';
import { Watch } from '../../../components/ui/icons.js';
import {
  Button,
  EmptyState,
  Group,
  Screen,
  ScreenHeader,
  Stack,
  Text,
} from '../../../components/ui/index.js';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard.js';
import { useRun } from '../../../hooks/useRun.js';
import { useServices } from '../../../hooks/useServices.js';
import { useTranslate } from '../../../hooks/useTranslate.js';
import { GUTTER } from '../../../theme/index.js';
import { FileCard } from './FileCard.js';
import { SportQuestion } from './SportQuestion.js';
import { useFileQueue } from './useFileQueue.js';

export function FileImportScreen() {
  const t = useTranslate();
  const { pickers } = useServices();
  const run = useRun();
  const { items, pendingCount, add, answer } = useFileQueue();
  const unnamed = items.filter(({ status }) => status === 'needsSport');
  const askAll = t('activities.files.allOneSport', { number: unnamed.length });
  useDiscardGuard(unnamed.length > 0);

  async function choose() {
    const { ok, result } = await run(() => pickers.files());
    if (ok) add(result);
  }
  const header = (
    <Stack gap={4}>
      <ScreenHeader title={t('activities.files.title')} />
      {items.length > 0 && (
        <Text tone="second" aria-live="polite">
          {t('activities.files.progress', {
            done: items.length - pendingCount,
            count: items.length,
          })}
        </Text>
      )}
      {unnamed.length > 1 && (
        <View style={styles.askAll}>
          <Group>
            <SportQuestion
              about={askAll}
              label={askAll}
              onAnswer={sport => answer(unnamed, sport)}
            />
          </Group>
        </View>
      )}
    </Stack>
  );
  return (
    <Screen
      title={t('activities.files.title')}
      scroll={false}
      footer={<Button label={t('activities.files.choose')} onPress={choose} />}
    >
      {scrolling => (
        <FlatList
          {...scrolling}
          data={items}
          renderItem={({ item }) => <FileCard item={item} onSport={answer} />}
          ListHeaderComponent={header}
          ListEmptyComponent={
            <EmptyState
              icon={Watch}
              title={t('activities.files.introTitle')}
              message={t('activities.files.intro')}
            />
          }
          tabIndex={0}
          windowSize={5}
          contentContainerStyle={styles.content}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  askAll: { marginTop: 8 },
  content: { flexGrow: 1, gap: 12, padding: GUTTER },
});
