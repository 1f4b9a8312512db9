import { FlatList, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { ChangeCard } from '../../components/training/ChangeCard.js';
import { ListChecks } from '../../components/ui/icons.js';
import { EmptyState, Screen, ScreenHeader } from '../../components/ui/index.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { selectPlanChanges } from '../../store/training/index.js';
import { GUTTER } from '../../theme/index.js';

export function PlanChangesScreen() {
  const t = useTranslate();
  const format = useFormat();
  const changes = useSelector(selectPlanChanges);
  const title = t('training.links.PlanChanges.title');
  return (
    <Screen title={title} scroll={false}>
      {scrolling => (
        <FlatList
          {...scrolling}
          data={changes}
          initialNumToRender={5}
          renderItem={({ item }) => <ChangeCard change={item} label={format.date(item.date)} />}
          ListHeaderComponent={<ScreenHeader title={title} />}
          ListEmptyComponent={
            <EmptyState
              icon={ListChecks}
              title={t('training.change.emptyTitle')}
              message={t('training.change.emptyMessage')}
            />
          }
          contentContainerStyle={styles.content}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: GUTTER, padding: GUTTER },
});
