import type { InviteState, NotificationKind, Role } from '@treile/domain';
import { column, defineTable, idColumn, now, owned } from '../table';

export const Organizations = defineTable('organizations', {
  id: idColumn,
  name: column.text,
  createdAt: column.instant.default(now),
});

export const Credentials = defineTable('credentials', { id: idColumn, passwordHash: column.text });

export const Users = defineTable('users', {
  ...owned,
  authUid: column.id,
  name: column.text,
  email: column.text,
  rut: column.text.nullable(),
  role: column.choice<Role>(),
  active: column.boolean.default(true),
  muted: column.json<NotificationKind[]>().default(() => []),
  digestSentOn: column.day.nullable(),
});
export type UserRow = InstanceType<typeof Users>;

export const SignIns = defineTable('sign_ins', { ...owned, userId: column.id, expiresAt: column.instant });

export const SecretLinks = defineTable('secret_links', {
  tokenHash: column.text.key(),
  orgId: column.id,
  purpose: column.choice<'recovery' | 'invite' | 'signature' | 'download'>(),
  targetId: column.id,
  expiresAt: column.instant,
  spentAt: column.instant.nullable(),
});
export type SecretLinkRow = InstanceType<typeof SecretLinks>;

export const Invites = defineTable('invites', {
  ...owned,
  email: column.text.nullable(),
  phone: column.text.nullable(),
  role: column.choice<Role>(),
  state: column.choice<Exclude<InviteState, 'expired'>>().default('pending'),
  invitedBy: column.id,
  expiresAt: column.instant,
  sentAt: column.instant.nullable(),
});
export type InviteRow = InstanceType<typeof Invites>;
