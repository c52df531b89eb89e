import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addDays, chileDay, EMPTY_SIGNATURE_MESSAGE, resultLabels } from '@treile/domain';
import sharp from 'sharp';
import type { Account } from '../../../test/support/client';
import { makePhoto } from '../../../test/support/photos';
import {
  createAudit,
  createCompany,
  createSignedAudit,
  createTemplate,
  findingsIn,
  SIGNER_RUT,
  waitForSeal,
  type ReadAudit,
} from '../../../test/support/records';
import { sealFault } from '../../../test/support/seal';
import { until } from '../../../test/support/until';
import { addPhoto, answer, item } from './support/auditSteps';
import { DOT, draw, fill, newAccount, pickDate, press, readyPhone, select } from './support/steps';

const { complies, fails, na } = resultLabels;
const smallPhoto = () => makePhoto(0, { width: 640, height: 480 });

async function openDraft() {
  const account = await newAccount();
  const audit = await createAudit(account);
  const url = `/audits/${audit.id}`;
  const phone = await readyPhone(account, url);
  await item(1);
  return { account, audit, url, phone };
}

async function photoSizes(account: Account, url: string) {
  const { answers } = await account.get<ReadAudit>(url);
  const sizes = answers
    .flatMap(({ photoKeys }) => photoKeys)
    .map(async (key) => {
      const { width, height } = await sharp(await account.download(key)).metadata();
      return `${width}×${height}`;
    });
  return Promise.all(sizes);
}

test('an audit answered and signed with no signal arrives whole, and its sealed PDF is shared and shown', async () => {
  const account = await newAccount();
  const [company] = await Promise.all([createCompany(account), createTemplate(account)]);
  const wide = await makePhoto(1, { width: 2400, height: 1800 });
  const heldUpright = await sharp(wide).withMetadata({ orientation: 6 }).toBuffer();
  const dueDate = addDays(chileDay(), 20);
  const phone = await readyPhone(account);
  phone.network.setAirplaneMode(true);

  fireEvent.press(await screen.findByLabelText('Auditorías'));
  await press('Nueva auditoría');
  await screen.findByText('Comenzar');
  await select('Tipo', 'Personalizada');
  await press('Comenzar');
  for (const [index, result] of [fails, fails, na, na, ...Array(6).fill(complies)].entries())
    await answer(index + 1, result);
  await fill('Nota', 'Señalética dañada, ruido ≥ 85 dB', await item(1));
  await addPhoto(phone, 1, 'camera', heldUpright);
  await addPhoto(phone, 2, 'gallery', wide);
  await press('Cambiar gravedad, responsable y plazo', await item(1));
  await pickDate('Plazo', dueDate);
  await press('Guardar');
  await waitFor(() => expect(screen.queryByText('Hallazgo del ítem 1')).not.toBeOnTheScreen());

  await press('Firmar y cerrar');
  await fill('RUT', SIGNER_RUT);
  await draw(phone, DOT);
  await press('Firmar');
  await screen.findByText(EMPTY_SIGNATURE_MESSAGE);
  expect(screen.getByLabelText('RUT')).toHaveDisplayValue(SIGNER_RUT);
  await draw(phone);
  await press('Firmar');
  await screen.findByText(/La firma está guardada en este equipo/);
  expect(screen.getByText(/Sin conexión · \d+ cambios guardados/)).toBeOnTheScreen();
  const onServer = async () => (await account.get(`/audits?companyId=${company.id}`)).items[0];
  expect(await onServer()).toBeUndefined();

  phone.network.setAirplaneMode(false);
  const audit = await waitForSeal(account, await until('the audit', onServer));
  expect(audit).toMatchObject({ state: 'signed', compliancePct: 75 });
  expect(audit.answers[0]).toMatchObject({ note: 'Señalética dañada, ruido ≥ 85 dB', finding: { dueDate } });
  expect(await findingsIn(account, audit)).toMatchObject([{ state: 'open' }, { state: 'open' }]);
  expect(await photoSizes(account, `/audits/${audit.id}`)).toEqual(['1200×1600', '1600×1200']);
  const edit = { answers: [{ itemId: 'item-1', result: 'complies' }] };
  expect((await account.raw('PATCH', `/audits/${audit.id}/answers`, edit)).status).toBe(409);
  expect(screen.queryByLabelText('Tomar foto')).not.toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Crear nueva versión' })).toBeOnTheScreen();

  const pdf = await account.download(audit.pdfKey);
  await press('Compartir');
  const shared = await until('the share sheet', () => phone.shareSheet.files[0]);
  expect(shared.name).toBe(`Informe de auditoría ${audit.proof.folio} v1.pdf`);
  expect(shared.mimeType).toBe('application/pdf');
  expect(shared.bytes.equals(pdf)).toBe(true);
  expect(sealFault(shared.bytes)).toBeNull();

  await press('Ver PDF');
  const viewer = await until('the viewer', () => phone.webViews.page);
  expect(viewer.html.includes('pdfjsLib')).toBe(true);
  act(() => viewer.say('ready'));
  expect(viewer.messages.map((message) => Buffer.from(message, 'base64').equals(pdf))).toEqual([true]);
});

test('check 12: with the camera denied, adding a photo opens the gallery and says why', async () => {
  const { account, url, phone } = await openDraft();
  phone.camera.permitted = false;
  await press('Agregar nota o foto', await item(1));
  await press('Tomar foto', await item(1));

  await screen.findByText(/no tiene permiso para usar la cámara/);
  expect(await until('a picker', () => phone.camera.showing)).toBe('gallery');
  await phone.camera.choose(await smallPhoto());
  await waitFor(async () => expect(await photoSizes(account, url)).toEqual(['640×480']));
});

test('unsent work outlives a kill, an emptied cache and a moved document directory', async () => {
  const { account, url, phone } = await openDraft();
  phone.network.setAirplaneMode(true);
  await answer(1, fails);
  await addPhoto(phone, 1, 'camera', await smallPhoto());

  phone.kill();
  phone.disk.emptyCache();
  phone.disk.moveDocuments();
  phone.launch(url);
  expect((await item(1)).getByRole('radio', { name: fails })).toBeChecked();

  const unsent = () => phone.disk.documentNames().filter((name) => name.includes('/unsent/'));
  expect(unsent()).toHaveLength(1);
  phone.network.setAirplaneMode(false);
  await waitFor(() => expect(unsent()).toEqual([]));
  expect(await photoSizes(account, url)).toEqual(['640×480']);
});

test('an answer that the server took just before a kill is sent again and raises one finding', async () => {
  const { account, audit, url, phone } = await openDraft();
  const saving = `PATCH ${url}/answers`;
  const timesSent = () => phone.network.requests.filter((request) => request === saving).length;
  phone.network.setAirplaneMode(true);
  await answer(1, fails);
  phone.network.beforeReply = (request) => request === saving && timesSent() === 1 && phone.kill();
  phone.network.setAirplaneMode(false);
  await until('the first attempt', () => timesSent() === 1);

  phone.launch(url);
  await until('the second attempt', () => timesSent() === 2);
  expect(await findingsIn(account, audit)).toHaveLength(1);
});

test('with the storage full an answer is refused at once, and is taken when there is room', async () => {
  const { phone } = await openDraft();
  phone.storage.fill();
  const card = await item(1);
  fireEvent.press(card.getByRole('radio', { name: complies }));
  await screen.findByText(/el equipo no tiene espacio/);
  expect(card.getByRole('radio', { name: complies })).not.toBeChecked();

  phone.storage.free();
  await answer(1, complies);
});

test('a report can still be shared after an abandoned share and after the system ends its viewer', async () => {
  const account = await newAccount();
  const { id } = await createSignedAudit(account);
  const phone = await readyPhone(account, `/audits/${id}`);
  phone.shareSheet.abandoned = true;
  await press('Compartir');

  await press('Ver PDF');
  const viewer = await waitFor(() => screen.UNSAFE_getByType('WebView' as never));
  fireEvent(viewer, process.env.EXPO_OS === 'ios' ? 'contentProcessDidTerminate' : 'renderProcessGone');
  await screen.findByText(/No se puede mostrar este PDF/);
  await press('Cerrar');

  await press('Compartir');
  await waitFor(() => expect(phone.shareSheet.files.length).toBe(2));
});

if (process.env.EXPO_OS === 'android') {
  test('a photo taken after Android closed the app behind the camera lands on its answer, once', async () => {
    const { account, url, phone } = await openDraft();
    await answer(2, fails);
    await press('Tomar foto', await item(2));
    await until('the camera', () => phone.camera.showing);
    phone.kill();
    await phone.camera.choose(await smallPhoto());
    phone.launch();
    await (await item(2)).findByLabelText('Ver foto 1');
    await until('the photo on the server', async () => (await photoSizes(account, url)).length > 0);
    expect((await account.get(url)).answers).toMatchObject([
      { itemId: 'item-2', result: 'fails', photoKeys: [expect.any(String)] },
    ]);
  });
}
