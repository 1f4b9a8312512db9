import { ACTIVITY_SPORTS } from '@tercet/core';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { FileUp, Plus } from '../../../components/ui/icons.js';
import { Chips, IconButton, Screen, ScreenHeader } from '../../../components/ui/index.js';
import { useTranslate } from '../../../hooks/useTranslate.js';
import { selectLogWeeks } from '../../../store/progress/index.js';
import { GUTTER } from '../../../theme/index.js';
import { ActivityList } from './ActivityList.js';

export function ActivitiesScreen({ navigation: { navigate } }) {
  const t = useTranslate();
  const [sport, setSport] = useState(null);
  const hasHistory = useSelector(state => selectLogWeeks(state, null, 1).length > 0);
  const listed = hasHistory ? sport : null;
  const filters = [
    { value: null, label: t('activities.allSports') },
    ...ACTIVITY_SPORTS.map(value => ({ value, label: t(`sports.${value}`) })),
  ];
  return (
    <Screen scroll={false}>
      <View style={styles.header}>
        <ScreenHeader
          title={t('tabs.ActivitiesTab')}
          actions={
            <>
              <IconButton
                icon={FileUp}
                label={t('activities.files.title')}
                onPress={() => navigate('FileImport')}
              />
              <IconButton
                primary
                icon={Plus}
                label={t('activities.form.add')}
                onPress={() => navigate('ActivityForm', { sport })}
              />
            </>
          }
        />
      </View>
      {hasHistory && (
        <View>
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={styles.filters}
          >
            <Chips
              label={t('activities.form.sport')}
              options={filters}
              value={sport}
              onChange={setSport}
            />
          </ScrollView>
        </View>
      )}
      <ActivityList key={listed} sport={listed} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { padding: GUTTER, paddingBottom: 12 },
  filters: { paddingHorizontal: GUTTER, paddingBottom: 8 },
});
