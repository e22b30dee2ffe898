import { useState } from 'react';
import { Chip } from './Chip.js';
import { Icon } from './Icon.js';
import { Row } from './Row.js';
import { Sheet } from './Sheet.js';

/** A sheet of actions: Row props, each with its `onPress`. Choosing one closes it. */
export function ActionMenu({ title, actions, onClose }) {
  return (
    <Sheet title={title} onClose={onClose}>
      {actions.filter(Boolean).map(({ onPress, ...action }, index) => (
        <Row
          key={index}
          chevron={false}
          onPress={() => {
            onClose();
            onPress();
          }}
          {...action}
        />
      ))}
    </Sheet>
  );
}

/** Row props for choosing one of `options`, which are `{ value, label }`. */
export const optionRows = ({ options, value, onChange }) =>
  options.map((option) => ({
    title: option.label,
    role: 'radio',
    'aria-checked': option.value === value,
    start:
      option.value === value ? (
        <Icon name="radiobox-marked" tone="accentText" />
      ) : (
        <Icon name="radiobox-blank" tone="muted" />
      ),
    chevron: false,
    onPress: () => onChange(option.value),
  }));

export function OptionMenu({ title, onClose, ...choice }) {
  return <ActionMenu title={title} actions={optionRows(choice)} onClose={onClose} />;
}

/** A chip that opens an OptionMenu. With nothing chosen it shows `title`, and `value` is undefined. */
export function OptionChip({ title, noneLabel, options, value, onChange, highlighted = true }) {
  const [isOpen, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  return (
    <>
      <Chip
        label={chosen?.label ?? title}
        spokenLabel={`${title}: ${chosen?.label ?? noneLabel}`}
        selected={highlighted && Boolean(chosen)}
        endIcon="chevron-down"
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <OptionMenu
          title={title}
          options={[{ label: noneLabel }, ...options]}
          value={chosen?.value}
          onChange={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
