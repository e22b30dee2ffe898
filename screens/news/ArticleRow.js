import { range } from 'es-toolkit';
import { View } from 'react-native';
import { RowCard } from '../../components/Card.js';
import { RemoteImage } from '../../components/RemoteImage.js';
import { ScreenBody } from '../../components/Screen.js';
import { Stack } from '../../components/Stack.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { useWording } from '../../contexts/LanguageContext.js';
import { useSourceName } from '../../hooks/news.js';
import { RADIUS, SPACE, themedStyles } from '../../theme/index.js';
import { dotted } from '../../utils/format.js';

const SKELETON_ROWS = 6;

export function ArticleRow({ article, when, isRead, onPress }) {
  const { t } = useWording();
  const styles = useStyles();
  const byline = dotted(useSourceName(article), when);
  return (
    <Touchable
      label={dotted(article.title, byline, !isRead && t('news.unread'))}
      style={styles.row}
      onPress={onPress}
    >
      <Stack fill gap="xs">
        <Text
          variant={isRead ? 'body' : 'strong'}
          tone={isRead ? 'muted' : 'text'}
          numberOfLines={4}
        >
          {article.title}
        </Text>
        <Stack row gap="sm">
          {!isRead && <View style={styles.dot} />}
          <Text variant="caption" tone="muted" style={styles.byline}>
            {byline}
          </Text>
        </Stack>
      </Stack>
      <RemoteImage url={article.imageUrl} style={styles.thumbnail} />
    </Touchable>
  );
}

export function ArticleSkeleton() {
  const { t } = useWording();
  const styles = useStyles();
  return (
    <ScreenBody>
      <RowCard role="progressbar" aria-label={t('common.loading')}>
        {range(SKELETON_ROWS).map((row) => (
          <View key={row} style={styles.row}>
            <Stack fill gap="sm">
              {['100%', '75%', '40%'].map((width) => (
                <View key={width} style={[styles.bone, { width }]} />
              ))}
            </Stack>
            <View style={styles.thumbnail} />
          </View>
        ))}
      </RowCard>
    </ScreenBody>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.md + 2,
    paddingVertical: SPACE.md,
  },
  dot: { width: 8, height: 8, borderRadius: RADIUS.round, backgroundColor: colors.accent },
  byline: { flex: 1 },
  thumbnail: { width: 92, height: 70, borderRadius: RADIUS.sm, backgroundColor: colors.well },
  bone: { height: 14, borderRadius: RADIUS.sm, backgroundColor: colors.well },
}));
