import { useEffect, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { useSelector } from 'react-redux';
import { Download, Images } from '../../components/ui/icons.js';
import { Group, Row, useConfirm, useToast } from '../../components/ui/index.js';
import { useRun } from '../../hooks/useRun.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { exportData } from '../../store/account/exportData.js';
import {
  deleteProgressImages,
  listStoredImages,
  selectProgressImageCount,
} from '../../store/media/index.js';
import { useColors } from '../../theme/index.js';

export function DataGroup() {
  const t = useTranslate();
  const colors = useColors();
  const confirm = useConfirm();
  const toast = useToast();
  const run = useRun();
  const count = useSelector(selectProgressImageCount);
  const [isExporting, setExporting] = useState(false);

  useEffect(() => {
    run(listStoredImages());
  }, [run]);

  async function shareData() {
    setExporting(true);
    const { result: refusedCount } = await run(exportData());
    if (refusedCount) toast({ message: t('account.export.notBackedUp', { count: refusedCount }) });
    setExporting(false);
  }

  async function deleteImages() {
    const isSure = await confirm({
      title: t('account.images.title', { count }),
      message: t('account.images.message'),
      confirmLabel: t('common.delete'),
      danger: true,
    });
    if (isSure) await run(deleteProgressImages(), t('account.images.deleted'));
  }

  return (
    <Group label={t('account.data')}>
      <Row
        icon={Download}
        title={t('account.export.action')}
        detail={t('account.export.detail')}
        disabled={isExporting}
        chevron={!isExporting}
        onPress={shareData}
      >
        {isExporting && <ActivityIndicator aria-hidden color={colors.text} />}
      </Row>
      {count > 0 && (
        <Row
          icon={Images}
          title={t('account.images.action')}
          detail={t('account.images.detail', { count })}
          onPress={deleteImages}
        />
      )}
    </Group>
  );
}
