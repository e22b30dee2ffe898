import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { TextInput } from 'react-native-paper';
import { useWording } from '../contexts/LanguageContext.js';
import { useAnnouncement } from '../hooks/feedback.js';
import { RADIUS, SPACE } from '../theme/index.js';
import { Stack } from './Stack.js';
import { Text } from './Text.js';

/** `limits` fills in the `min` and `max` of the message. */
export function FieldError({ error, limits }) {
  const { t } = useWording();
  const message = error && t(`validation.${error.message}`, limits);
  useAnnouncement(message);
  if (!error) return null;
  return (
    <Text role="alert" variant="small" tone="bad">
      {message}
    </Text>
  );
}

/**
 * A labelled input of a form. It never caps or rewrites what is typed, which would break Japanese
 * composition on iOS: the schema checks it on save.
 */
export function TextField({ form, name, label, hint, min, max, beside, ...input }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control: form.control, name });
  return (
    <Stack gap="xs">
      <Text variant="label">{label}</Text>
      <Stack row gap="sm">
        <TextInput
          ref={ref}
          mode="outlined"
          aria-label={label}
          aria-invalid={Boolean(error)}
          error={Boolean(error)}
          value={value}
          onChangeText={onChange}
          onBlur={onBlur}
          outlineStyle={styles.outline}
          contentStyle={input.multiline && styles.multiline}
          // iOS lifts a multiline field clear of the keyboard only when it cannot scroll itself.
          scrollEnabled={false}
          style={styles.input}
          {...input}
        />
        {beside}
      </Stack>
      <FieldError error={error} limits={{ min, max }} />
      {Boolean(hint) && (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, minWidth: 0 },
  outline: { borderRadius: RADIUS.sm },
  multiline: { minHeight: 104, paddingTop: SPACE.md, paddingBottom: SPACE.md },
});
