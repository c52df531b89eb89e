import { dotted, notificationLabels, roleLabels, type NotificationKind } from '@treile/domain';
import Constants from 'expo-constants';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { PermissionNotice } from '@/components/alerts/PermissionNotice';
import { Screen } from '@/components/shell/Screen';
import { AppText } from '@/components/ui/AppText';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { LinkCard } from '@/components/ui/LinkCard';
import { Page } from '@/components/ui/Page';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { optionsOf } from '@/components/ui/options';
import { askToSignOut, saveProfile, useCan, useOrganization, useUser } from '@/hooks/account';
import { toast } from '@/services/toast';
import { HealthNotice } from './HealthNotice';
import { PasswordDialog } from './PasswordDialog';
import { ProfileDialog } from './ProfileDialog';

export function SettingsScreen(): ReactElement {
  const user = useUser();
  const organization = useOrganization();
  const manages = useCan('users.edit');
  const [dialog, setDialog] = useState<'profile' | 'password'>();
  const close = (): void => setDialog(undefined);
  const toggle = (kind: NotificationKind, on: boolean): void =>
    void saveProfile({ muted: on ? user.muted.filter((muted) => muted !== kind) : [...user.muted, kind] }).catch(
      toast.failure,
    );
  return (
    <Screen title="Ajustes" subtitle={dotted(organization?.name, roleLabels[user.role])} parent="/">
      <Page narrow>
        <Section title="Su cuenta">
          <LinkCard
            icon="user"
            title={user.name}
            detail={dotted(user.email, user.rut ? `RUT ${user.rut}` : 'Sin RUT para firmar')}
            onPress={() => setDialog('profile')}
          />
          <LinkCard icon="lock" title="Cambiar la contraseña" onPress={() => setDialog('password')} />
        </Section>
        <Section title="Notificaciones">
          <Card style={{ gap: 0, paddingVertical: 4 }}>
            {optionsOf(notificationLabels).map(({ value, label }) => (
              <SwitchRow
                key={value}
                label={label}
                value={!user.muted.includes(value)}
                onChange={(on) => toggle(value, on)}
              />
            ))}
          </Card>
          <PermissionNotice />
        </Section>
        {manages && (
          <Section title="Organización">
            <LinkCard
              icon="people"
              title="Usuarios y roles"
              detail="Invite a su equipo y decida qué puede hacer"
              onPress={() => router.push('/users')}
            />
            <LinkCard
              icon="seal"
              title="Respaldo e integridad"
              detail="Revise el historial y exporte todos sus datos"
              onPress={() => router.push('/safekeeping')}
            />
            <HealthNotice />
          </Section>
        )}
        <ButtonRow actions={[{ label: 'Cerrar sesión', icon: 'signOut', onPress: askToSignOut }]} />
        <AppText variant="small" muted>{`Treile ${Constants.expoConfig?.version ?? ''}`}</AppText>
      </Page>
      {dialog === 'profile' && <ProfileDialog onClose={close} />}
      {dialog === 'password' && <PasswordDialog onClose={close} />}
    </Screen>
  );
}
