import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { Day } from '@treile/domain';
import { PASSWORD, register, type Account } from '../../../../test/support/client';
import { makeSignature } from '../../../../test/support/photos';
import { until } from '../../../../test/support/until';
import { DATE_PICKER } from '../native/datePicker';
import { Phone } from './phone';

type Scope = Pick<typeof screen, 'findAllByRole' | 'findAllByLabelText'>;
type Stroke = [x: number, y: number][];

export const DOT: Stroke = [[80, 90]];
const SCRAWL: Stroke = [
  [20, 85],
  [140, 20],
  [260, 110],
];

/** A dialog comes after the screen that it covers. */
const onTop = async <Element>(matches: Promise<Element[]>) => (await matches).at(-1)!;

export function newAccount() {
  return register(process.env.EXPO_PUBLIC_SERVER_URL!);
}

export async function press(name: string, scope: Scope = screen) {
  fireEvent.press(await onTop(scope.findAllByRole('button', { name, busy: false })));
}

export async function fill(label: string, text: string, scope: Scope = screen) {
  fireEvent.changeText(await onTop(scope.findAllByLabelText(label)), text);
}

export async function signIn({ user }: Account) {
  await fill('Correo', user.email);
  await fill('Contraseña', PASSWORD);
  await press('Ingresar');
}

/** A signed-in phone at `initialPath`, with the field pack of the account's only company stored. */
export async function readyPhone(account: Account, initialPath = '/') {
  const phone = new Phone();
  phone.launch(initialPath);
  await signIn(account);
  // The app asks for this once it has stored the field pack.
  await until('the field pack', () => /GET \/field-pack.*GET \/auth\/me/.test(phone.network.requests.join()));
  return phone;
}

/** Closes the stacked screens, then opens `path` as a `treile://` link. */
export async function openScreen(phone: Phone, path: string) {
  const { router } = jest.requireActual<typeof import('expo-router')>('expo-router');
  if (router.canDismiss()) await act(async () => router.dismissAll());
  await act(async () => phone.system.openLink(`treile:/${path}`));
}

/** Turns iOS's wheel in its sheet, or taps a row of Android's list. */
export async function select(label: string, option: string) {
  const control = await onTop(screen.findAllByLabelText(label));
  const indexIn = (items: { label: string }[]) => items.findIndex((item) => item.label === option);
  if (process.env.EXPO_OS === 'android')
    return void fireEvent(control, 'select', { nativeEvent: { position: indexIn(control.props.items) } });
  fireEvent.press(control);
  const wheel = await waitFor(() => screen.UNSAFE_getByType('RNCPicker' as never));
  const newIndex = indexIn(wheel.props.items);
  fireEvent(wheel, 'change', { nativeEvent: { newIndex, newValue: wheel.props.items[newIndex].value } });
  await press('Listo');
}

/** Both systems change the day and keep the time of day that the picker opened with. */
export async function pickDate(label: string, day: Day) {
  await press(label);
  const picker = await screen.findByTestId(DATE_PICKER);
  const date = new Date(day + picker.props.value.toISOString().slice(day.length));
  fireEvent(picker, 'change', { type: 'set', nativeEvent: { timestamp: date.getTime() } }, date);
  if (process.env.EXPO_OS === 'ios') await press('Aceptar');
}

/** Plays the page of the real react-native-signature-canvas through one stroke. */
export async function draw(phone: Phone, stroke = SCRAWL) {
  const page = await until('the signature pad', () => phone.webViews.page);
  const replies: Record<string, string> = {
    'getData();true;': JSON.stringify([{ points: stroke.map(([x, y], time) => ({ x, y, time })) }]),
    'readSignature();true;': `data:image/png;base64,${(await makeSignature()).toString('base64')}`,
  };
  act(() => page.say('BEGIN'));
  act(() => page.say('END'));
  while (page.scripts.length > 0) act(() => page.say(replies[page.scripts.shift()!]!));
}
