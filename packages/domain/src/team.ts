import { array, boolean, object, string, type InferType } from 'yup';
import { notificationLabels, passwordField, registerSchema } from './accounts';
import type { Instant } from './dates';
import { editOf, field } from './fields';
import { roleLabels, type Role } from './permissions';
import { labelledField, type TimelineWording } from './timeline/entry';

export interface Organization {
  id: string;
  name: string;
  /** Whether the operator has set an SMS gateway. */
  smsAvailable: boolean;
}

export const profileFormSchema = registerSchema.pick(['name']).shape({
  rut: field.rut().nullable(),
  muted: array(field.choice(notificationLabels).required()).max(20),
});
export const profileEditSchema = editOf(profileFormSchema);
export type ProfileEdit = InferType<typeof profileEditSchema>;

export const changePasswordSchema = object({
  currentPassword: string().required('Escriba su contraseña actual.').max(200),
  password: passwordField,
});
export type ChangePasswordInput = InferType<typeof changePasswordSchema>;

export const userEditSchema = object({ role: field.choice(roleLabels), active: boolean() });
export type UserEdit = InferType<typeof userEditSchema>;

export const inviteStateLabels = {
  pending: 'Invitación enviada',
  expired: 'Invitación vencida',
  accepted: 'Aceptada',
  revoked: 'Anulada',
} as const;
export type InviteState = keyof typeof inviteStateLabels;

export interface Invite {
  id: string;
  email: string | null;
  phone: string | null;
  role: Role;
  state: InviteState;
  expiresAt: Instant;
  /** Null until the mail server or the SMS gateway has taken it. */
  sentAt: Instant | null;
}

export const inviteSchema = object({
  email: field
    .email()
    .nullable()
    .test('address', 'Escriba el correo de la persona.', (email, { parent }) => Boolean(email || parent.phone)),
  phone: field.phone().nullable(),
  role: field.choice(roleLabels).required('Elija el rol.'),
});
export type InviteInput = InferType<typeof inviteSchema>;

export const inviteCodeSchema = object({ code: field.text().required() });

export interface InvitePreview extends Pick<Invite, 'email' | 'role'> {
  organizationName: string;
}

/** `email` is for an invite that came by SMS. */
export const acceptInviteSchema = registerSchema
  .pick(['name', 'password'])
  .concat(inviteCodeSchema)
  .shape({ email: field.email().nullable() });
export type AcceptInviteInput = InferType<typeof acceptInviteSchema>;

export const activeField = labelledField('Estado', { true: 'Activo', false: 'Inactivo' });

export const userWording: TimelineWording = {
  noun: 'la cuenta',
  fields: { name: 'Nombre', rut: 'RUT', role: labelledField('Rol', roleLabels), active: activeField },
  actions: { password_changed: () => ({ sentence: 'cambió su contraseña' }) },
};
