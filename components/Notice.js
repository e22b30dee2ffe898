import { StyleSheet } from 'react-native';
import { useAnnouncement, useErrorText } from '../hooks/feedback.js';
import { RADIUS, SIZE, SPACE, useColors } from '../theme/index.js';
import { Button } from './Button.js';
import { Icon } from './Icon.js';
import { Stack } from './Stack.js';
import { MOODS } from './Tag.js';
import { Text } from './Text.js';

/**
 * A message in the flow of a screen, or from edge to edge as a `banner`. `actions` are
 * `{ label, onPress }`: its ways forward.
 */
export function Notice({
  message,
  detail,
  icon = 'information-outline',
  mood = 'warning',
  actions = [],
  banner,
}) {
  const { ground, tone } = MOODS[mood];
  const isError = mood === 'error';
  useAnnouncement(isError && message);
  return (
    <Stack
      row
      wrap
      role={isError ? 'alert' : 'status'}
      style={[styles.notice, { backgroundColor: useColors()[ground] }, banner && styles.banner]}
    >
      <Stack row gap="sm" style={styles.message}>
        <Icon name={icon} size={20} tone={tone} />
        <Stack fill>
          <Text variant={detail ? 'label' : 'small'}>{message}</Text>
          {Boolean(detail) && <Text variant="small">{detail}</Text>}
        </Stack>
      </Stack>
      {actions.filter(Boolean).map((action) => (
        <Button key={action.label} compact kind={isError ? 'danger' : 'link'} {...action} />
      ))}
    </Stack>
  );
}

/** Shows nothing until there is an `error`. */
export function ErrorNotice({ error, ...props }) {
  const errorText = useErrorText();
  if (!error) return null;
  return <Notice mood="error" icon="alert-circle-outline" message={errorText(error)} {...props} />;
}

const styles = StyleSheet.create({
  notice: { justifyContent: 'flex-end', borderRadius: RADIUS.md },
  banner: { borderRadius: 0, paddingHorizontal: SPACE.xs },
  message: {
    flexGrow: 1,
    flexBasis: 190,
    minHeight: SIZE.touch,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
  },
});
