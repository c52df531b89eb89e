import { router, type Href } from 'expo-router';
import { appModules } from '@/constants/Modules';
import { chooseCompany } from '@/services/session';
import { useSession } from '@/stores/session';

function startOverAt(href: Href): void {
  if (router.canDismiss()) router.dismissAll();
  router.replace(href);
}

/** Goes to a module, closing the records that are open over it. */
export function openModule(href: Href): void {
  if (router.canDismiss()) startOverAt(href);
  else router.navigate(href);
}

/** A screen opened from a link has nothing behind it, and then goes to `parent`. */
export function goBack(parent: Href): void {
  if (router.canGoBack()) router.back();
  else router.replace(parent);
}

function isModulePath(path: string): boolean {
  return appModules.some(({ href }) => href === path.split('?')[0]);
}

/** Starts at Home, so that no filter of the previous company remains. A first choice continues to the requested module. */
export function enterCompany(companyId: string): void {
  const { companyId: previousId, returnTo } = useSession.getState();
  chooseCompany(companyId);
  startOverAt(!previousId && isModulePath(returnTo) ? (returnTo as Href) : '/');
}

/** For a path that comes as data, which may or may not be a module's first screen. */
export function openPath(path: string): void {
  if (isModulePath(path)) openModule(path as Href);
  else router.push(path as Href);
}
