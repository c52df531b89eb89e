import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ActionMenu } from '@/components/ui/ActionMenu';
import { AppText } from '@/components/ui/AppText';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Column } from '@/components/ui/Column';
import { IconButton } from '@/components/ui/IconButton';
import { Progress } from '@/components/ui/Progress';
import { Row } from '@/components/ui/Row';
import { goBack } from '@/hooks/navigation';
import type { HeadingProps } from './headingProps';

export function DesktopHeading({
  title,
  subtitle,
  parent,
  primary,
  actions,
  menu = [],
  progress,
}: HeadingProps): ReactElement {
  return (
    <Column style={styles.heading}>
      <Row style={styles.line}>
        {parent && <IconButton icon="back" label="Volver" onPress={() => goBack(parent)} style={styles.back} />}
        <Column gap={0} grow>
          <AppText role="heading" variant="title" numberOfLines={2}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="small" muted>
              {subtitle}
            </AppText>
          ) : null}
        </Column>
        <ButtonRow actions={actions} primary={primary} />
        <ActionMenu actions={menu} />
      </Row>
      {progress !== undefined && <Progress label="Avance" value={progress} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: 24, paddingTop: 20, paddingBottom: 16 },
  line: { minHeight: 52 },
  back: { marginLeft: -12 },
});
