import { daysFromNow } from '@treile/domain';
import { createAccident } from '../support/accidents';
import { createUser } from '../support/records';
import { expect, test } from './fixtures';
import { button, field, openAs, pasteInto, text } from './steps/app';
import { inspect } from './steps/inspect';

test('Home asks for hours, takes them from Excel, explains a figure, updates live and says when it was last read', async ({
  page,
  context,
  server,
  admin,
  company,
}) => {
  const colleague = await createUser(server, admin, 'specialist');
  await openAs(page, admin, company);
  await field(page, /^Frecuencia: Ingrese las horas trabajadas/).click();
  await pasteInto(field(page, /^Horas, /).first(), '10.000\t50\r\n'.repeat(11));
  await inspect(page, 'hours');
  await button(page, 'Guardar').click();
  await expect(field(page, /^Frecuencia: 0\./)).toBeVisible();

  const accident = await createAccident(colleague, company, { occurredAt: daysFromNow(-40), lostDays: 11 });
  await expect(field(page, /^Gravedad: 100\..*No incluye/)).toBeVisible();
  await button(page, 'Cómo se calcula: Gravedad').click();
  await expect(text(page, '(11 + 0) × 1.000.000 ÷ 110.000 = 100')).toBeVisible();
  await page.keyboard.press('Escape');
  await field(page, /^Tendencia/).selectOption('severityRate');
  await expect(page.getByRole('img', { name: /: 1\.100;/ })).toBeVisible();

  await field(page, /^Accidentabilidad: 2\s%/).click();
  await expect(page).toHaveURL(/accidents\?.*kind=work/);
  await expect(text(page, accident.description)).toBeVisible();
  await inspect(page, 'accidents');
  await page.goBack();
  await context.setOffline(true);
  await expect(text(page, /^Leído el/)).toBeVisible();
  await context.setOffline(false);
  await text(page, /^DIAT de/).click();
  await expect(page).toHaveURL(new RegExp(accident.id));
});
