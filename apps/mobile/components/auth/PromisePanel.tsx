import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Column';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { palettes } from '@/constants/Colors';
import type { IconName } from '@/constants/Icons';

const { primary, onStrong } = palettes.light;

const points: [IconName, string][] = [
  ['offline', 'Funciona sin señal y envía todo cuando la recupera.'],
  ['seal', 'Cada registro firmado queda sellado y se puede verificar.'],
  ['audit', 'Hecho para el DS 44 y la Ley 16.744.'],
];

export function PromisePanel(): ReactElement {
  return (
    <Column role="complementary" gap={20} style={styles.panel}>
      <AppText variant="figure" style={[styles.text, styles.promise]}>
        Lo que hace en terreno no se pierde. Lo que firma, se puede probar.
      </AppText>
      {points.map(([icon, text]) => (
        <Row key={icon} gap={16}>
          <Icon name={icon} size={24} color={onStrong} />
          <AppText variant="lead" grow style={styles.text}>
            {text}
          </AppText>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  panel: { width: '42%', maxWidth: 640, justifyContent: 'center', padding: 64, backgroundColor: primary },
  text: { color: onStrong },
  promise: { marginBottom: 16, fontSize: 36, lineHeight: 44 },
});
