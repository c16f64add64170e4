import { useRuntime, useSettings } from '../../hooks/useRuntime';
import type { Settings } from '../../stores/settingsStore';
import { PillSelector } from '../PillSelector';

type ChoiceSettingName =
  | 'colorMode'
  | 'units'
  | 'rollPointer'
  | 'clockMode'
  | 'altSource'
  | 'headingRef'
  | 'headingSource';

export interface SettingSelectorProps {
  name: ChoiceSettingName;
  label: string;
  /** The label of each value, in display order. */
  optionLabels: Readonly<Record<string, string>>;
  /** Shows as selected in place of the stored value, and disables the others. */
  forcedValue?: Settings[ChoiceSettingName];
}

/** A pill selector bound to one setting. */
export function SettingSelector({ name, label, optionLabels, forcedValue }: SettingSelectorProps) {
  const { settingsStore } = useRuntime();
  const storedValue = useSettings((settings) => settings[name]);
  return (
    <PillSelector<string>
      label={label}
      options={Object.entries(optionLabels).map(([value, optionLabel]) => ({
        value,
        label: optionLabel,
        isDisabled: forcedValue !== undefined && value !== forcedValue,
      }))}
      selectedValue={forcedValue ?? storedValue}
      onSelect={(value) => settingsStore.setState({ [name]: value })}
    />
  );
}
