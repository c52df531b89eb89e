export const roleLabels = {
  admin: 'Administrador',
  specialist: 'Prevencionista',
  hr: 'Recursos humanos',
  member: 'Integrante de comité',
} as const;
export type Role = keyof typeof roleLabels;

const prevention: Role[] = ['admin', 'specialist'];
const staff: Role[] = [...prevention, 'hr'];
const everyone: Role[] = [...staff, 'member'];

/** Which roles may take each action in each module. A module's `visible` rule narrows it to records. */
const table = {
  account: { use: everyone },
  companies: { read: everyone, readAll: staff, edit: prevention },
  audits: { read: staff, edit: prevention, sign: prevention },
  iper: { read: staff, edit: prevention },
  findings: { read: everyone, readAll: staff, workOnOwn: everyone, edit: prevention },
  alerts: { follow: everyone, raise: staff, oversee: prevention },
  investigations: { read: staff, edit: prevention },
  organization: { keep: ['admin'] },
  users: { edit: ['admin'] },
  workers: { read: staff, edit: staff },
  committees: { read: everyone, readAll: staff, seat: staff, edit: prevention },
  signatures: { follow: staff },
  documents: { read: everyone, edit: staff },
  imports: { run: staff },
  dashboard: { read: staff },
  readiness: { read: staff, share: prevention },
} satisfies Record<string, Record<string, Role[]>>;

type Table = typeof table;
export type Permission = { [Module in keyof Table]: `${Module}.${keyof Table[Module] & string}` }[keyof Table];

export function can(role: Role, permission: Permission): boolean {
  const [module, action] = permission.split('.') as [keyof Table, string];
  const actions: Record<string, Role[]> = table[module];
  return actions[action]?.includes(role) ?? false;
}
