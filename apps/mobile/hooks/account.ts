import { can, counted, type Organization, type Permission, type ProfileEdit, type User } from '@treile/domain';
import { use } from 'react';
import { appModules, type AppModule } from '@/constants/Modules';
import { UserContext } from '@/contexts/UserContext';
import { signOut } from '@/services/account';
import { confirm } from '@/services/confirm';
import { sendOnline } from '@/services/saveOnline';
import { rememberUser } from '@/services/session';
import { countChanges } from '@/services/writes';
import { useQueue } from '@/stores/queue';
import { useRead } from './records';

export function useUser(): User {
  const user = use(UserContext);
  if (!user) throw new Error('useUser is only for screens behind the sign-in');
  return user;
}

export function useCan(permission: Permission): boolean {
  return can(useUser().role, permission);
}

export function useModules(): AppModule[] {
  const { role } = useUser();
  return appModules.filter((module) => can(role, module.permission));
}

const MAX_TAB_COUNT = 4;

/** The modules in a phone's tab bar: all of the role's if they fit, as a committee member's do. */
export function useTabModules(): AppModule[] {
  const modules = useModules();
  return modules.length <= MAX_TAB_COUNT ? modules : modules.filter(({ tab }) => tab);
}

export async function askToSignOut(): Promise<void> {
  const unsent = countChanges(useQueue.getState().writes);
  const warning = {
    title: `Tiene ${counted(unsent, 'cambio')} sin enviar`,
    message:
      'Su trabajo queda guardado en este equipo y se enviará cuando vuelva a ingresar aquí con su cuenta. Hasta entonces nadie más lo verá.',
    accept: 'Cerrar sesión',
  };
  if (unsent === 0 || (await confirm(warning))) await signOut();
}

export function useOrganization(): Organization | undefined {
  return useRead<Organization>('/organization').data;
}

export function saveProfile(edit: ProfileEdit): Promise<User> {
  return sendOnline('patch', '/auth/me', edit, rememberUser);
}
