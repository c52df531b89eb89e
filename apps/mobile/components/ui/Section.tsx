import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { Button, type Actions } from './Button';
import { Column } from './Column';
import { Row } from './Row';

interface SectionProps {
  title: string;
  action?: Actions[number];
  children?: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactElement {
  return (
    <Column gap={8}>
      <Row wrap gap={0} style={action ? undefined : styles.heading}>
        <AppText role="heading" aria-level={2} variant="small" muted style={styles.title}>
          {title}
        </AppText>
        {action && <Button {...action} kind="plain" />}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: 4 },
  title: { flexGrow: 1, flexShrink: 1, textTransform: 'uppercase', letterSpacing: 0.3 },
});
