import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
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
  const opener = useRef<View>(null);
  const [open, setOpen] = useState(false);
  const [anchor, setAnchor] = useState({ x: 0, y: 0 });
  const [, run] = useTask();
  const offered = actions.flatMap((action) => action || []);
  if (offered.length === 0) return null;
  const show = (): void => {
    opener.current?.measureInWindow((x, y, width, height) => setAnchor({ x: x + width, y: y + height }));
    setOpen(true);
  };
  // Mounted only while open: a closed Paper menu plays its hiding animation on mount, and loses a tap made meanwhile.
  const menu = open && (
    <Menu
      key={`${anchor.x},${anchor.y}`}
      visible
      onDismiss={() => setOpen(false)}
      overlayAccessibilityLabel="Cerrar el menú"
      contentStyle={{ borderWidth: 1, borderColor: colors.border }}
      anchor={anchor}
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
  return (
    <View ref={opener} collapsable={false}>
      <IconButton icon={icon} label={label} onPress={show} />
      {menu}
    </View>
  );
}
