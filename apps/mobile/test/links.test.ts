import { act, screen } from '@testing-library/react-native';
import type { User } from '@treile/domain';
import { PASSWORD, type Account } from '../../../test/support/client';
import { createCompany, createFinding, type CompanyWithSite } from '../../../test/support/records';
import { createInviteCode } from './support/invites';
import { Phone } from './support/phone';
import { fill, newAccount, openScreen, press, readyPhone } from './support/steps';

let admin: Account;
let company: CompanyWithSite;

async function acceptInvite(name: string) {
  await fill('Nombre completo', name);
  await fill('Contraseña', PASSWORD);
  await press('Aceptar la invitación');
  await screen.findByText('Accidentabilidad');
}

async function listUserNames() {
  return (await admin.get<{ items: User[] }>('/users')).items.map(({ name }) => name);
}

beforeAll(async () => {
  admin = await newAccount();
  company = await createCompany(admin);
});

test('an invite link that starts the app is accepted', async () => {
  new Phone().launchFromLink(`treile://invite/${await createInviteCode(admin)}`);
  await acceptInvite('Carla Rojas');
  expect(await listUserNames()).toContain('Carla Rojas');
});

describe('while signed in', () => {
  let phone: Phone;

  beforeAll(async () => {
    phone = await readyPhone(admin);
    phone.isShared = true;
  });

  test('a mailed https link opens its record', async () => {
    const { id } = await createFinding(admin, company, { note: 'Extintor descargado' });
    await act(async () => phone.system.openLink(`https://treile.test/findings/${id}`));
    expect(await screen.findByText('Ana Muñoz creó el hallazgo')).toBeOnTheScreen();
  });

  test('declining an invite returns to the previous screen', async () => {
    await openScreen(phone, '/workers');
    await openScreen(phone, `/invite/${await createInviteCode(admin)}`);
    await press('Ahora no');
    expect(await screen.findByText('Trabajadores')).toBeOnTheScreen();
  });

  test('of two invite links, the form accepts the one opened last', async () => {
    const [firstCode, lastCode] = [await createInviteCode(admin), await createInviteCode(admin)];
    for (const code of [firstCode, lastCode]) {
      const { email } = await admin.post('/auth/invite/preview', { code });
      await act(async () => phone.system.openLink(`https://treile.test/invite/${code}`));
      await screen.findByText(email, { exact: false });
    }
    await acceptInvite('Diego Lagos');
    expect((await admin.raw('POST', '/auth/invite/preview', { code: lastCode })).status).toBe(410);
  });
});
