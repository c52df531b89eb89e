import { object, string, type InferType } from 'yup';
import { field } from './fields';
import type { Role } from './permissions';

/** What everyone in an organization knows of a colleague. */
export interface Person {
  id: string;
  name: string;
  role: Role;
  active: boolean;
  /** Only administrators get it. */
  email?: string;
}

export const notificationLabels = {
  medical_alerts: 'Aviso de alertas médicas',
  preventive_alerts: 'Aviso de alertas preventivas',
  assignments: 'Correo cuando me asignan un hallazgo',
  digest: 'Correo diario con mis pendientes',
} as const;
export type NotificationKind = keyof typeof notificationLabels;

export interface User extends Person {
  /** The notifications that they have turned off. */
  muted: NotificationKind[];
  orgId: string;
  email: string;
  rut: string | null;
}

export interface SignIn {
  token: string;
  user: User;
}

// bcrypt ignores everything past 72 bytes.
const PASSWORD_BYTES = 72;

export const passwordField = string()
  .required('Escriba una contraseña.')
  .min(8, 'Use al menos 8 caracteres.')
  .test(
    'bytes',
    `La contraseña es demasiado larga. Use hasta ${PASSWORD_BYTES} caracteres; las letras con tilde cuentan doble.`,
    (value = '') => new TextEncoder().encode(value).length <= PASSWORD_BYTES,
  );

const email = field.email().required('Escriba su correo.');

export const registerSchema = object({
  organizationName: field.text().required('Escriba el nombre de su organización.'),
  name: field.text().required('Escriba su nombre completo.'),
  email,
  password: passwordField,
});
export type RegisterInput = InferType<typeof registerSchema>;

export const loginSchema = object({ email, password: string().required('Escriba su contraseña.').max(200) });
export type LoginInput = InferType<typeof loginSchema>;

export const recoverSchema = object({ email });

export const resetPasswordSchema = object({ code: field.text().required(), password: passwordField });
export type ResetPasswordInput = InferType<typeof resetPasswordSchema>;
