import { useController } from 'react-hook-form';
import { Icon } from './Icon.js';
import { Row } from './Row.js';
import { FieldError } from './TextField.js';

/** A row that ticks one boolean of a form. The other props are Row's. */
export function CheckField({ form, name, ...row }) {
  const { field, fieldState } = useController({ control: form.control, name });
  const box = field.value ? (
    <Icon name="checkbox-marked" tone="accentText" />
  ) : (
    <Icon name="checkbox-blank-outline" tone="muted" />
  );
  return (
    <Row
      role="checkbox"
      aria-checked={field.value}
      start={box}
      chevron={false}
      onPress={() => field.onChange(!field.value)}
      {...row}
    >
      <FieldError error={fieldState.error} />
    </Row>
  );
}
