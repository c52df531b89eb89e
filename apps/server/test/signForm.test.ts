import { expect, test } from 'vitest';
import { createCompany } from '../../../test/support/records';
import { createCrew, createDelivery, mailedLink, submitLink } from '../../../test/support/signing';
import { useServer } from './useServer';

const server = useServer();

test.each([
  ['name', 'Escriba su nombre completo.'],
  ['consent', 'Marque la casilla para firmar electrónicamente.'],
  ['reason', 'Escriba el motivo.'],
])('the signing page ties the error for an empty %s to its input', async (field, message) => {
  const { admin, inbox } = server;
  const [worker] = await createCrew(admin, await createCompany(admin), 1);
  await admin.post(`/ppe-deliveries/${(await createDelivery(admin, worker)).id}/send`);
  const { page } = await submitLink(await mailedLink(inbox, worker), worker, { [field]: '' });
  expect(page).toMatch(new RegExp(`<input [^>]*name="${field}"[^>]*aria-describedby="${field}-error"`));
  expect(page).toContain(`<p id="${field}-error" class="error">${message}</p>`);
});
