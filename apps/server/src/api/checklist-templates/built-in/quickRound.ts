import { QUICK_ROUND_TEMPLATE_ID, type ChecklistTemplate } from '@treile/domain';
import { general } from './general';

const ITEM_IDS = [1, 2, 4, 5, 7, 14, 16, 20, 22, 24].map((itemNumber) => `general-${itemNumber}`);

/** Ten items of the general inspection, for a daily round or a first audit. */
export const quickRound: ChecklistTemplate = {
  ...general,
  id: QUICK_ROUND_TEMPLATE_ID,
  name: 'Ronda rápida',
  items: general.items.filter(({ id }) => ITEM_IDS.includes(id)),
};
