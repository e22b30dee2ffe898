import { useMutation } from '@tanstack/react-query';
import { Avatar } from '../../components/Avatar.js';
import { Button } from '../../components/Button.js';
import { Notice } from '../../components/Notice.js';
import { Stack } from '../../components/Stack.js';
import { useWording } from '../../contexts/LanguageContext.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { useAction } from '../../hooks/feedback.js';

/** Saves at once, apart from the form, so a slow upload never holds up the rest of the profile. */
export function AvatarEditor({ profile }) {
  const { t } = useWording();
  const { photos, profiles } = useServices();
  const saving = useMutation({
    mutationFn: (jpegUri) => (jpegUri ? profiles.setAvatar(jpegUri) : profiles.removeAvatar()),
  });
  const picking = useAction(() => photos.pickAvatar(), {
    onSuccess: (jpegUri) => jpegUri && saving.mutate(jpegUri),
  });
  const retry = { label: t('common.retry'), onPress: () => saving.mutate(saving.variables) };
  return (
    <>
      <Stack row gap="lg">
        <Avatar profile={profile} size={80} />
        <Stack fill>
          <Button
            compact
            kind="secondary"
            icon="image-outline"
            label={t(profile.avatarUrl ? 'profile.changePhoto' : 'profile.choosePhoto')}
            busy={saving.isPending}
            onPress={picking.mutate}
          />
          {profile.avatarUrl && (
            <Button
              compact
              kind="danger"
              label={t('profile.removePhoto')}
              disabled={saving.isPending}
              onPress={() => saving.mutate(null)}
            />
          )}
        </Stack>
      </Stack>
      {saving.isError && (
        <Notice
          mood="error"
          icon="alert-circle-outline"
          message={t('profile.photoFailed')}
          actions={[retry]}
        />
      )}
    </>
  );
}
