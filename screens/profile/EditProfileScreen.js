import { useNavigation } from '@react-navigation/native';
import {
  BIO_MAX,
  DISPLAY_NAME_MAX,
  profileSchema,
  STYLE_TAG_MAX,
} from '@sabacho/functions/models/profile.js';
import { textUpTo } from '@sabacho/functions/models/values.js';
import { Card, RowCard } from '../../components/Card.js';
import { FormScreen } from '../../components/FormScreen.js';
import { LoadedScreen } from '../../components/LoadedScreen.js';
import { RegionField } from '../../components/RegionField.js';
import { Row } from '../../components/Row.js';
import { TextField } from '../../components/TextField.js';
import { useWording } from '../../contexts/LanguageContext.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { useScreenForm } from '../../hooks/forms.js';
import { useOwnProfile } from '../../hooks/profile.js';
import { AbilityField } from './AbilityField.js';
import { AvatarEditor } from './AvatarEditor.js';
import { StyleTagField, withNewTag } from './StyleTagField.js';

// A tag that was typed but not added is saved too: the player would not expect to lose it.
const formSchema = (t) =>
  profileSchema
    .extend({ newTag: textUpTo(STYLE_TAG_MAX) })
    .transform((values) => ({ ...values, styleTags: withNewTag(values, t) }))
    .pipe(profileSchema);

function ProfileForm({ profile }) {
  const { t } = useWording();
  const { profiles } = useServices();
  const navigation = useNavigation();
  const { displayName, regions, bio = '', styleTags = [], abilities = {} } = profile;
  const form = useScreenForm({
    schema: formSchema(t),
    defaultValues: { displayName, regions, bio, styleTags, abilities, newTag: '' },
    save: profiles.update,
    savedMessage: t('profile.saved'),
  });
  return (
    <FormScreen form={form} title={t('profile.edit')}>
      <Card>
        <AvatarEditor profile={profile} />
        <TextField
          form={form}
          name="displayName"
          label={t('profile.displayName')}
          max={DISPLAY_NAME_MAX}
        />
        <TextField multiline form={form} name="bio" label={t('profile.bio')} max={BIO_MAX} />
      </Card>
      <RowCard>
        <Row
          icon="pistol"
          title={t('equipment.title')}
          subtitle={t('equipment.hint')}
          onPress={() => navigation.navigate('Equipment')}
        />
      </RowCard>
      <AbilityField form={form} />
      <StyleTagField form={form} />
      <RegionField form={form} />
    </FormScreen>
  );
}

export function EditProfileScreen() {
  const { t } = useWording();
  return (
    <LoadedScreen query={useOwnProfile()} title={t('profile.edit')}>
      {(profile) => <ProfileForm profile={profile} />}
    </LoadedScreen>
  );
}
