import type { ReactElement } from 'react';
import { Switch } from 'react-native-paper';
import { TOUCH } from '@/constants/Layout';
import type { FieldBinding } from '@/hooks/form';
import { AppText } from './AppText';
import { Row } from './Row';

interface SwitchRowProps extends FieldBinding<boolean> {
  label: string;
}

export function SwitchRow({ label, value, onChange }: SwitchRowProps): ReactElement {
  return (
    <Row style={{ minHeight: TOUCH }}>
      <AppText grow onPress={() => onChange(!value)} aria-hidden style={{ paddingVertical: 12 }}>
        {label}
      </AppText>
      <Switch aria-label={label} value={value} onValueChange={onChange} />
    </Row>
  );
}
