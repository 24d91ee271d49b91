import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import type { OverlayProps } from './Overlay';
import { SelectField } from './SelectField';
import { Sheet } from './Sheet';

interface ChoiceProps<Value> {
  options: readonly { value: Value; label: string; description?: string }[];
  value?: Value;
  onChange: (value: Value) => void;
}

/** A single choice among too many options for a `ChipGroup`. The caller closes it in `onChange`. */
export function OptionSheet<Value extends string | null>({
  options,
  value,
  onChange,
  children,
  ...sheetProps
}: ChoiceProps<Value> & OverlayProps) {
  const { t } = useTranslation();
  return (
    <Sheet {...sheetProps}>
      {children}
      {options.map((option) => (
        <ListRow
          key={String(option.value)}
          label={option.label}
          description={option.description}
          trailing={
            option.value === value ? (
              <Icon name="radiobox-marked" color="link" label={t('selected')} />
            ) : (
              <Icon name="radiobox-blank" color="secondary" />
            )
          }
          onPress={() => onChange(option.value)}
        />
      ))}
    </Sheet>
  );
}

/** A field that opens an `OptionSheet`. */
export function OptionField<Value extends string | null>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value> & { label: string }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectField
        label={label}
        value={options.find((option) => option.value === value)?.label ?? null}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        title={label}
        options={options}
        value={value}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        onChange={(nextValue) => {
          setIsOpen(false);
          onChange(nextValue);
        }}
      />
    </>
  );
}
