import { createElement } from 'react';

export const DATE_PICKER = 'system-date-picker';

/** The system's wheel or calendar, under the real react-native-modal-datetime-picker. `pickDate` works it. */
export const datePickerModule = {
  __esModule: true,
  default: (props: object) => createElement('DateTimePicker', { ...props, testID: DATE_PICKER }),
};
