import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import type { IperMatrix } from '@treile/domain';
import { addCause, createAccident } from '../../../test/support/accidents';
import type { Account } from '../../../test/support/client';
import { createMatrix, risks } from '../../../test/support/iper';
import { createCompany, type CompanyWithSite } from '../../../test/support/records';
import { createCrew, createTraining } from '../../../test/support/signing';
import { until } from '../../../test/support/until';
import type { Phone } from './support/phone';
import { fill, newAccount, openScreen, press, readyPhone } from './support/steps';
import { findAncestor, getStyle, pinchView } from './support/views';

const isAndroid = process.env.EXPO_OS === 'android';
let account: Account;
let company: CompanyWithSite;
let phone: Phone;

const queryModal = () => screen.UNSAFE_queryByType('Modal' as never);
const waitForModal = () => until('a modal', queryModal);

async function openPasswordDialog() {
  await openScreen(phone, '/settings');
  fireEvent.press(await screen.findByText('Cambiar la contraseña'));
  return waitForModal();
}

/** Android sends Back to a modal as this event. */
async function requestModalClose() {
  const modal = await waitForModal();
  await act(async () => void modal.props.onRequestClose());
}

function showToast(text: string) {
  act(() => jest.requireActual<typeof import('@/services/toast')>('@/services/toast').toast.info(text));
}

beforeAll(async () => {
  account = await newAccount();
  company = await createCompany(account);
  phone = await readyPhone(account);
  phone.isShared = true;
});

describe('dialogs', () => {
  // A toast's duration grows with its text, and this one must outlast a busy machine.
  const toastText = 'Aviso.'.repeat(100);

  test('a toast shows inside the open dialog', async () => {
    const modal = await openPasswordDialog();
    showToast(toastText);
    expect(await within(modal).findByText(toastText)).toBeOnTheScreen();
  });

  test('a toast remains after its dialog closes', async () => {
    await openPasswordDialog();
    showToast(toastText);
    await requestModalClose();
    expect(queryModal()).toBeNull();
    expect(await screen.findByText(toastText)).toBeOnTheScreen();
  });

  test('a close request asks before discarding typed text', async () => {
    await openPasswordDialog();
    await fill('Contraseña nueva', 'sin-guardar');
    await requestModalClose();
    expect(phone.system.alert?.title).toBe('¿Descartar los cambios?');
  });

  if (isAndroid) {
    test('a dialog is remounted with its text when the screen that covered it closes', async () => {
      await openPasswordDialog();
      await fill('Contraseña nueva', 'sin-guardar');
      await act(async () => phone.system.openLink('treile://sync'));
      await until('the modal to unmount', () => !queryModal());
      act(() => phone.system.pressBack());
      expect(await screen.findByLabelText('Contraseña nueva')).toHaveDisplayValue('sin-guardar');
    });
  } else {
    test('a dialog is presented only after the file picker has been dismissed', async () => {
      await openScreen(phone, '/settings');
      const { pickFiles } = jest.requireActual<typeof import('@/services/uploads')>('@/services/uploads');
      const startedAt = performance.now();
      await pickFiles({ multiple: false });
      fireEvent.press(screen.getByText('Cambiar la contraseña'));
      await waitForModal();
      expect(performance.now() - startedAt).toBeGreaterThan(500);
    });
  }
});

test('a picked file is uploaded with its bytes and its accented name', async () => {
  const file = (phone.documentPicker.file = { name: 'Política.txt', bytes: Buffer.from('Señalética') });
  await openScreen(phone, '/documents');
  await press('Subir archivos');
  const { id } = await until(
    'the document',
    async () => (await account.get(`/documents?companyId=${company.id}`)).items[0],
  );
  const document = await account.get(`/documents/${id}`);
  expect(document.fileName).toBe(file.name);
  expect(await account.download(document.fileKey)).toEqual(file.bytes);
  await until('the modal to unmount', () => !queryModal());
});

test('a screen is padded by the height of the keyboard, and by nothing once it hides', async () => {
  await openScreen(phone, '/hours-worked');
  const avoider = screen
    .UNSAFE_getByType(jest.requireActual('react-native').KeyboardAvoidingView)
    .findByType('View' as never);
  const layout = { x: 0, y: 0, width: 390, height: 844 };
  await act(() => avoider.props.onLayout({ nativeEvent: { layout }, persist: jest.fn() }));
  for (const height of [300, 0]) {
    await act(async () => phone.system.setKeyboardHeight(height));
    expect(getStyle(avoider).paddingBottom).toBe(height);
  }
});

test('a dropped IPER row keeps its new position on the server', async () => {
  const { id } = await createMatrix(account, company, risks(3));
  await openScreen(phone, `/iper-matrices/${id}`);
  await screen.findByText('Peligro 3');
  // The drag runs in worklets on the UI thread, so the test starts at the list's `onDragEnd`.
  const list = findAncestor(screen.getByText('Peligro 3'), ({ props }) => props.onDragEnd);
  const [first, second, third] = list.props.data;
  await act(async () => list.props.onDragEnd({ from: 0, to: 1, data: [second, first, third] }));
  await waitFor(async () => {
    const { rows } = await account.get<IperMatrix>(`/iper-matrices/${id}`);
    expect(rows.map(({ hazard }) => hazard)).toEqual(['Peligro 2', 'Peligro 1', 'Peligro 3']);
  });
});

test('a pinch scales the cause tree by the ratio of the finger distances', async () => {
  const accident = await createAccident(account, company);
  await addCause(account, accident, 'Fractura de muñeca');
  await openScreen(phone, `/cause-trees/${accident.id}`);
  const drawing = findAncestor(await screen.findByText('Fractura de muñeca'), (view) => getStyle(view).transformOrigin);
  pinchView(
    findAncestor(drawing, ({ props }) => props.onMoveShouldSetResponderCapture),
    100,
    150,
  );
  expect(getStyle(drawing).transform).toContainEqual({ scale: 1.5 });
});

describe('hand-over mode', () => {
  beforeEach(async () => {
    const { id } = await createTraining(account, company, await createCrew(account, company, 1));
    await openScreen(phone, `/training-sessions/${id}`);
    await press('Pasar el teléfono');
    await fill('Invente una clave de 4 dígitos', '2468');
    await press('Comenzar');
    await screen.findByText('Toque su nombre para firmar');
  });

  afterEach(() =>
    act(() => jest.requireActual<typeof import('@/services/session')>('@/services/session').setHandOver(null)),
  );

  test('hides the screens behind it', () => {
    expect(screen.queryByText('Historial')).not.toBeOnTheScreen();
  });

  if (isAndroid) {
    test('Back asks for the PIN, and the record is still open after unlocking', async () => {
      act(() => phone.system.pressBack());
      await fill('Clave de 4 dígitos', '2468');
      await press('Desbloquear');
      expect(await screen.findByText('Registro de capacitación')).toBeOnTheScreen();
    });
  }
});
