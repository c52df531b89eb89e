import type { Page } from '@playwright/test';
import type { Account } from '../support/client';
import { createMatrix, risk } from '../support/iper';
import { readWorkbook } from '../support/sheets';
import { sampleFile } from '../support/workforce';
import { expect, test } from './fixtures';
import {
  button,
  chooseFromMenu,
  dialog,
  downloadFrom,
  field,
  fill,
  isPhone,
  openAs,
  pickFiles,
  queuedWrites,
  text,
  waitUntilSent,
} from './steps/app';
import { inspect } from './steps/inspect';

const row = (page: Page, name: string) => page.getByRole('group', { name, exact: true });
const hazardsOf = async (account: Account, id: string) =>
  (await account.get(`/iper-matrices/${id}`)).rows
    .map(({ hazard }: { hazard: string }) => hazard.replace('Peligro ', ''))
    .join();

async function fromRowMenu(page: Page, name: string, action: string) {
  await button(row(page, name), 'Acciones del riesgo').click();
  await page.getByRole('menuitem', { name: action }).click();
}

test('check 4: 3 × 4 with no control shows as 12, intolerable, and stays a draft on the device', async ({
  page,
  admin,
  company,
}) => {
  const { id } = await createMatrix(admin, company, [
    risk(1, { consequence: 4, controls: '' }),
    risk(2),
    risk(3),
    risk(4),
  ]);
  await openAs(page, admin, company, `/iper-matrices/${id}`);
  const open = () => button(row(page, 'Peligro 2'), isPhone(page) ? /Golpe 2/ : /^Probabilidad/).click();
  await open();
  if (isPhone(page)) {
    await page.getByRole('radio', { name: '3 Alta' }).click();
    await button(page, 'Guardar').click();
  } else await page.keyboard.type('3');
  await expect(text(page, '12 Intolerable')).toBeVisible();
  await expect(text(page, 'Agregue un control para guardar')).toBeVisible();
  await inspect(page, 'iper-blocked');
  expect(await queuedWrites(page)).toBe(0);

  await page.reload();
  await (isPhone(page) ? open() : button(row(page, 'Peligro 2'), /^Controles/).click());
  await expect(text(page, '12 Intolerable')).toBeVisible();
  await field(page, 'Controles').fill('Cont');
  await button(page, 'Control 3').click();
  await (isPhone(page) ? button(page, 'Guardar').click() : page.keyboard.press('Enter'));
  await expect
    .poll(async () => (await admin.get(`/iper-matrices/${id}`)).rows[0])
    .toMatchObject({ value: 12, controls: 'Control 3' });
});

test('check 5: rows are dragged by mouse or by touch, a delete is undone, and one tap exports the five', async ({
  page,
  context,
  admin,
  company,
}) => {
  const { id } = await createMatrix(admin, company);
  await openAs(page, admin, company, `/iper-matrices/${id}`);
  const from = (await button(row(page, 'Peligro 1'), 'Mover').boundingBox())!;
  const to = (await row(page, 'Peligro 3').boundingBox())!;
  const [x, startY, endY] = [from.x + 20, from.y + 20, to.y + to.height - 6];
  if (isPhone(page)) {
    const touch = await context.newCDPSession(page);
    for (const [type, y] of [
      ['touchStart', startY],
      ['touchMove', startY + 40],
      ['touchMove', endY],
    ] as const)
      await touch.send('Input.dispatchTouchEvent', { type, touchPoints: [{ x, y }] });
    await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  } else {
    await page.mouse.move(x, startY);
    await page.mouse.down();
    await page.mouse.move(x, endY, { steps: 3 });
    await page.mouse.up();
  }
  await fromRowMenu(page, 'Peligro 3', 'Eliminar');
  await button(page, 'Deshacer').click();
  await button(row(page, 'Peligro 3'), 'Mover').press('ArrowUp');
  await inspect(page, 'iper');
  const { name, bytes } = await downloadFrom(button(page, 'Exportar'));
  expect([name, await hazardsOf(admin, id)]).toEqual(['IPER Planta v1.xlsx', '3,2,1,4,5']);
  expect(readWorkbook(bytes)[0]?.rows.map(({ Nivel }) => Nivel)).toEqual([
    'Moderado',
    'Moderado',
    'Moderado',
    'Intolerable',
    'Moderado',
  ]);

  await button(page, 'Mapa de calor').click();
  await inspect(page, 'heat-map');
  await button(page, 'Probabilidad 4, consecuencia 4: 1 riesgo').click();
  await expect(page.getByRole('group')).toHaveCount(1);
});

test('the grid takes Tab, Enter and rows from Excel offline, and an overruled edit is restored from the history @desktop', async ({
  page,
  context,
  admin,
  company,
}) => {
  const { id, rows } = await createMatrix(admin, company, [risk(0)]);
  await context.grantPermissions(['clipboard-write']);
  await openAs(page, admin, company, `/iper-matrices/${id}`);
  await button(page, 'Controles: Control 1').click();
  await context.setOffline(true);
  await page.keyboard.type('Barrera\n');
  await expect(field(page, 'Peligro')).toBeFocused();
  for (const value of ['Ruido', 'Hipoacusia', '2', '2'])
    await page.keyboard.type(value).then(() => page.keyboard.press('Tab'));
  await page.evaluate(() =>
    navigator.clipboard.writeText('Patio\tCarga\tGrúa\tAtropello\t3\t4\t"Señalero\nAlarma"\r\nBarro\tCaída\t2\t1\r\n'),
  );
  await page.keyboard.press('Control+V');
  await expect(row(page, 'Barro')).toBeVisible();
  await admin.patch(`/iper-matrices/${id}/rows`, {
    rows: [{ ...rows[0], controls: 'De un colega', editedAt: undefined }],
  });
  await context.setOffline(false);
  await waitUntilSent(page);
  await expect(button(page, 'Controles: De un colega')).toBeVisible();
  expect(await hazardsOf(admin, id)).toBe('1,Ruido,Grúa,Barro');

  await fromRowMenu(page, 'Peligro 1', 'Historial');
  const sent = page.waitForRequest('**/rows');
  await button(page.getByRole('listitem').filter({ hasText: 'no se aplicó' }), 'Restaurar estos valores').click();
  expect((await sent).postDataJSON().rows).toMatchObject([{ controls: 'Barrera' }]);
  await waitUntilSent(page);
  await expect(button(page, 'Controles: Barrera')).toBeVisible();
});

test('a real matrix is imported with a row fixed in the preview, and published @desktop', async ({
  page,
  admin,
  company,
}) => {
  await openAs(page, admin, company, '/iper-matrices');
  await button(page, 'Importar de Excel').click();
  await pickFiles(button(page, 'Elegir archivo'), [
    { name: 'Obra gruesa.xlsx', mimeType: 'application/octet-stream', buffer: await sampleFile('iper-merged.xlsx') },
  ]);
  await page.getByRole('link', { name: 'Fila 16' }).click();
  await fill(dialog(page), { Probabilidad: '2', Consecuencia: '2' });
  await button(page, 'Corregir').click();
  await button(page, 'Importar 5 filas').click();
  await expect(row(page, 'Ruido')).toContainText('4 Moderado');
  await chooseFromMenu(page, 'Publicar versión');
  await button(page, 'Publicar').click();
  await chooseFromMenu(page, 'Versiones publicadas');
  await page.getByRole('link', { name: 'Versión 1: Primera versión' }).click();
  await expect(page.getByRole('heading', { name: 'Obra gruesa, versión 1' })).toBeVisible();
  await inspect(page, 'iper-version');
});
