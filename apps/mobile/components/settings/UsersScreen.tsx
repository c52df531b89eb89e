import { dotted, inviteStateLabels, roleLabels, type Invite, type Page as ListPage, type Person } from '@treile/domain';
import { useState, type ReactElement } from 'react';
import { Screen } from '@/components/shell/Screen';
import { ActionMenu } from '@/components/ui/ActionMenu';
import { Badge } from '@/components/ui/Badge';
import { LinkCard } from '@/components/ui/LinkCard';
import { Page } from '@/components/ui/Page';
import { Section } from '@/components/ui/Section';
import { byName } from '@/hooks/companies';
import { useWholeList } from '@/hooks/lists';
import { useRead } from '@/hooks/records';
import { sendOnline } from '@/services/saveOnline';
import { InviteDialog } from './InviteDialog';
import { UserDialog } from './UserDialog';

export function UsersScreen(): ReactElement {
  const people = [...useWholeList('users').items].sort(byName);
  const invites =
    useRead<ListPage<Invite>>(
      '/invites',
      { limit: 200 },
      { awaiting: ({ items }) => items.some(({ sentAt }) => !sentAt) },
    ).data?.items ?? [];
  const [dialog, setDialog] = useState<'invite' | Person>();
  const close = (): void => setDialog(undefined);
  return (
    <Screen
      title="Usuarios y roles"
      parent="/settings"
      primary={{ label: 'Invitar', icon: 'add', onPress: () => setDialog('invite') }}
    >
      <Page narrow>
        {invites.length > 0 && (
          <Section title="Invitaciones">
            {invites.map(({ id, email, phone, role, state, sentAt }) => (
              <LinkCard
                key={id}
                icon="mail"
                tone={state === 'expired' ? 'danger' : 'info'}
                title={email ?? phone ?? ''}
                detail={dotted(roleLabels[role], sentAt ? inviteStateLabels[state] : 'Aún no se envía')}
              >
                <ActionMenu
                  label="Acciones de la invitación"
                  actions={[
                    { label: 'Reenviar', icon: 'retry', onPress: () => sendOnline('post', `/invites/${id}/resend`) },
                    {
                      label: 'Anular',
                      icon: 'close',
                      destructive: true,
                      onPress: () => sendOnline('delete', `/invites/${id}`),
                    },
                  ]}
                />
              </LinkCard>
            ))}
          </Section>
        )}
        <Section title="Equipo">
          {people.map((person) => (
            <LinkCard
              key={person.id}
              icon="user"
              title={person.name}
              detail={dotted(roleLabels[person.role], person.email)}
              onPress={() => setDialog(person)}
            >
              {!person.active && <Badge label="Sin acceso" />}
            </LinkCard>
          ))}
        </Section>
      </Page>
      {dialog === 'invite' && <InviteDialog onClose={close} />}
      {typeof dialog === 'object' && <UserDialog person={dialog} onClose={close} />}
    </Screen>
  );
}
