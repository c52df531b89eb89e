import type { ReactElement } from 'react';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { SyncIndicator } from '@/components/sync/SyncIndicator';
import { CompanyButton } from './CompanyButton';
import { HeaderBar } from './HeaderBar';
import { MenuButton } from './MenuButton';

export function TopBar(): ReactElement {
  return (
    <>
      <HeaderBar>
        <CompanyButton />
        <SyncIndicator />
        <MenuButton />
      </HeaderBar>
      <SyncBanner />
    </>
  );
}
