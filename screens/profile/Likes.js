import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon.js';
import { Stack } from '../../components/Stack.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { useWording } from '../../contexts/LanguageContext.js';
import { useLike } from '../../hooks/connections.js';
import { SPACE } from '../../theme/index.js';

function Heart({ isFilled, count }) {
  return (
    <Stack row gap="xs" style={styles.heart}>
      <Icon name={isFilled ? 'heart' : 'heart-outline'} tone={isFilled ? 'accent' : 'muted'} />
      <Text variant="strong">{count}</Text>
    </Stack>
  );
}

export function LikeCount({ profile: { likeCount = 0 } }) {
  const { t } = useWording();
  return (
    <View accessible role="img" aria-label={t('profile.likes', { count: likeCount })}>
      <Heart count={likeCount} />
    </View>
  );
}

export function LikeButton({ profile, relation }) {
  const { t } = useWording();
  const { liked, count, toggle } = useLike(profile, relation);
  return (
    <Touchable
      role="checkbox"
      aria-checked={liked}
      label={t('profile.like', { total: count })}
      onPress={toggle}
    >
      <Heart isFilled={liked} count={count} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ heart: { paddingLeft: SPACE.sm, paddingRight: SPACE.lg } });
