import { useState, type ReactElement } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { useDesktop } from '@/hooks/appearance';
import { AccountDrawer } from './AccountDrawer';

export function MenuButton(): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={useDesktop() ? 'user' : 'menu'}
        tone="info"
        label="Abrir el menú"
        onPress={() => setOpen(true)}
      />
      {open && <AccountDrawer onClose={() => setOpen(false)} />}
    </>
  );
}
