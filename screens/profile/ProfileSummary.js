import { StyleSheet } from 'react-native';
import { Avatar } from '../../components/Avatar.js';
import { Row } from '../../components/Row.js';
import { Stack } from '../../components/Stack.js';
import { Tag } from '../../components/Tag.js';
import { useWording } from '../../contexts/LanguageContext.js';
import { SPACE } from '../../theme/index.js';
import { dotted } from '../../utils/format.js';
import { styleLabel } from './styleTags.js';

export const REGIONS_NAMED = 3;

/** The head of a profile, on My Page and on a player's own screen. The other props are Row's. */
export function ProfileSummary({ profile, avatarSize = 56, ...row }) {
  const { t, format } = useWording();
  const { regions, styleTags = [] } = profile;
  const unnamed = regions.length - REGIONS_NAMED;
  const where =
    format.regions(regions.slice(0, REGIONS_NAMED)) + (unnamed > 0 ? ` +${unnamed}` : '');
  return (
    <Row
      start={<Avatar profile={profile} size={avatarSize} />}
      title={profile.displayName}
      subtitle={dotted(where, styleTags.length > 0 && styleLabel(styleTags[0], t))}
      {...row}
    />
  );
}

export function StyleTags({ tags = [] }) {
  const { t } = useWording();
  if (tags.length === 0) return null;
  return (
    <Stack row wrap style={styles.tags}>
      {tags.map((tag) => (
        <Tag key={tag} label={styleLabel(tag, t)} />
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({ tags: { gap: SPACE.xs + 2 } });
