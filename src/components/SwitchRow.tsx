import type { ListRowProps } from './ListRow';
import { ListRow } from './ListRow';
import { Switch } from './Switch';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'className'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({ isOn, onChange, isDisabled = false, ...rowProps }: SwitchRowProps) {
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      accessory={<Switch isOn={isOn} />}
      {...rowProps}
    />
  );
}
