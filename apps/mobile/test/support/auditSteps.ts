import { fireEvent, screen, within } from '@testing-library/react-native';
import { until } from '../../../../test/support/until';
import type { Phone } from './phone';
import { press } from './steps';

export async function item(number: number) {
  return within(await screen.findByLabelText(`Ítem ${number}`));
}

export async function answer(number: number, name: string) {
  const card = await item(number);
  fireEvent.press(card.getByRole('radio', { name }));
  await card.findByRole('radio', { name, checked: true });
}

/** For an item whose note and photos are showing. */
export async function addPhoto(phone: Phone, number: number, source: 'camera' | 'gallery', photo: Buffer) {
  const card = await item(number);
  const count = card.queryAllByLabelText(/^Ver foto/).length;
  await press(source === 'camera' ? 'Tomar foto' : 'Elegir de la galería', card);
  await until(`the ${source}`, () => phone.camera.showing === source);
  await phone.camera.choose(photo);
  await card.findByLabelText(`Ver foto ${count + 1}`);
}
