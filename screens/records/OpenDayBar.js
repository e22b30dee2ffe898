import { View } from 'react-native';
import { Icon } from '../../components/Icon.js';
import { Stack } from '../../components/Stack.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { useWording } from '../../contexts/LanguageContext.js';
import { NONE } from '../../hooks/queries.js';
import { useDrafts, useEntryWindow, useHistory } from '../../hooks/records.js';
import { RADIUS, SPACE, themedStyles } from '../../theme/index.js';
import { dotted } from '../../utils/format.js';
import { isUnsent } from '../../utils/gameRows.js';

/** Stands above the tabs while an entry window is open, and leads back to its log. */
export function OpenDayBar({ onOpen }) {
  const { t, format } = useWording();
  const styles = useStyles();
  const [day] = useHistory().data ?? NONE;
  const { isOpen, isClosingSoon, msLeft } = useEntryWindow(day);
  const unsent = useDrafts(day?.id).filter(isUnsent).length;
  if (!isOpen) return null;

  const summary = dotted(
    t('stats.gameCount', { count: day.totals.games }),
    unsent > 0 && t('log.unsentCount', { unsent }),
    format.timeLeft(msLeft),
  );
  return (
    <Touchable style={styles.bar} onPress={() => onOpen(day.id)}>
      <Icon name="map-marker-check" tone="onFill" />
      <Stack fill>
        <Text variant="strong" tone="onFill" numberOfLines={1}>
          {day.fieldName}
        </Text>
        <Text variant="caption" tone={isClosingSoon ? 'accent' : 'onBarMuted'}>
          {summary}
        </Text>
      </Stack>
      <View style={styles.action}>
        <Text variant="label" tone="onAccent">
          {t('log.addGame')}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    backgroundColor: colors.bar,
  },
  action: {
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.md,
    backgroundColor: colors.accent,
  },
}));
