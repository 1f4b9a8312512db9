import { useSelector } from 'react-redux';
import { Avatar } from '../../components/account/Avatar.js';
import { Camera, Trash } from '../../components/ui/icons.js';
import { Button, IconButton, Stack } from '../../components/ui/index.js';
import { useRun } from '../../hooks/useRun.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { chooseAvatar, removeAvatar, selectAvatarId } from '../../store/media/index.js';

export function PhotoPicker() {
  const t = useTranslate();
  const run = useRun();
  const hasPhoto = Boolean(useSelector(selectAvatarId));
  return (
    <Stack align="center">
      <Avatar size={88} />
      <Stack row wrap gap={8} justify="center">
        <Button
          small
          variant="secondary"
          icon={Camera}
          label={hasPhoto ? t('account.photo.change') : t('account.photo.add')}
          onPress={() => run(chooseAvatar())}
        />
        {hasPhoto && (
          <IconButton
            icon={Trash}
            label={t('account.photo.remove')}
            onPress={() => run(removeAvatar(), t('account.photo.removed'))}
          />
        )}
      </Stack>
    </Stack>
  );
}
