import { useState, type ReactElement } from 'react';
import { Menu } from 'react-native-paper';
import type { IconName } from '@/constants/Icons';
import { typography } from '@/constants/Theme';
import { useColors } from '@/hooks/appearance';
import { useTask } from '@/hooks/form';
import type { Actions } from './Button';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface ActionMenuProps {
  actions: Actions;
  label?: string;
  icon?: IconName;
}

export function ActionMenu({ actions, label = 'Más acciones', icon = 'more' }: ActionMenuProps): ReactElement | null {
  const colors = useColors();
  const [open, setOpen] = useState(false);
  const [, run] = useTask();
  const offered = actions.flatMap((action) => action || []);
  if (offered.length === 0) return null;
  return (
    <Menu
      visible={open}
      onDismiss={() => setOpen(false)}
      anchorPosition="bottom"
      overlayAccessibilityLabel="Cerrar el menú"
      contentStyle={{ borderWidth: 1, borderColor: colors.border }}
      anchor={<IconButton icon={icon} label={label} onPress={() => setOpen(true)} />}
    >
      {offered.map(({ label: title, icon: glyph, onPress, destructive }) => (
        <Menu.Item
          key={title}
          title={title}
          titleStyle={[typography.body, destructive && { color: colors.tones.danger.strong }]}
          leadingIcon={glyph && (() => <Icon name={glyph} size={22} tone={destructive ? 'danger' : 'neutral'} />)}
          onPress={() => {
            setOpen(false);
            run(onPress);
          }}
        />
      ))}
    </Menu>
  );
}
