import { screen } from '@testing-library/react-native';
import { noticeText, type Alert } from '@treile/domain';
import { logIn } from '../../../test/support/client';
import { createCompany } from '../../../test/support/records';
import { until } from '../../../test/support/until';
import { newAccount, readyPhone } from './support/steps';

test('check 6: a medical alert notifies once and opens; with permission denied the badge shows; a closed app polls', async () => {
  const account = await newAccount();
  const company = await createCompany(account);
  const phone = await readyPhone(account);
  const otherDevice = await logIn(account.url, account.user.email);
  const raise = () => otherDevice.post<Alert>('/alerts', { companyId: company.id, kind: 'medical', title: 'Desmayo' });
  const push = (alert: Alert) =>
    phone.push.emit({ type: 'alert', id: alert.id, alertId: alert.id, kind: alert.kind, ...noticeText(alert, false) });
  const { notifications } = phone;
  await until('the question', () => notifications.status === 'granted');

  notifications.status = 'denied';
  push(await raise());
  await screen.findByLabelText('Alertas, 1 sin atender');
  expect(notifications.shown).toEqual([]);

  notifications.status = 'granted';
  const alert = await raise();
  push(alert);
  push(alert);
  await until(
    'the confirmations',
    () => phone.network.requests.filter((request) => request.endsWith('/confirm')).length === 3,
  );
  expect(notifications.shown).toMatchObject([{ content: { title: 'Alerta médica' } }]);
  notifications.press(notifications.shown.pop()!);
  await screen.findByText('Ana Muñoz creó la alerta');

  phone.boot();
  expect(phone.push.registered).toBe(false);
  jest.requireActual('@/services/push/backgroundPoll');
  const missed = await raise();
  await phone.backgroundTasks.get('poll-alerts')!();
  expect(notifications.shown.at(-1)).toMatchObject({ content: { data: { alertId: missed.id } } });
});
