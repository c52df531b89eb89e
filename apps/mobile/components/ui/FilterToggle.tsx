import type { ReactElement } from 'react';
import type { IconName } from '@/constants/Icons';
import { useUrlFilters } from '@/hooks/lists';
import { ControlFace } from './ControlFace';
import { Touchable } from './Touchable';

interface FilterToggleProps {
  label: string;
  icon: IconName;
  name: string;
  value: string;
}

/** Turns one value of a filter on and off in a tap. */
export function FilterToggle({ label, icon, name, value }: FilterToggleProps): ReactElement {
  const [chosen, choose] = useUrlFilters();
  const active = chosen[name] === value;
  return (
    <Touchable role="checkbox" aria-checked={active} onPress={() => choose({ [name]: active ? undefined : value })}>
      <ControlFace text={label} icon={active ? 'check' : icon} active={active} />
    </Touchable>
  );
}
