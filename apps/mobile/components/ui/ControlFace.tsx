import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { IconName } from '@/constants/Icons';
import { useColors, useControlLook } from '@/hooks/appearance';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';

interface ControlFaceProps {
  text: string | undefined;
  placeholder?: string;
  icon?: IconName;
  error?: string;
  /** Marks a filter that is in force. */
  active?: boolean;
}

/** How a field that opens a picker looks while it is closed. */
export function ControlFace({
  text,
  placeholder = 'Elegir…',
  icon = 'down',
  error,
  active,
}: ControlFaceProps): ReactElement {
  const { info } = useColors().tones;
  return (
    <Row
      style={[useControlLook(error), styles.face, active && { borderColor: info.strong, backgroundColor: info.soft }]}
    >
      <AppText
        variant={active === undefined ? 'lead' : 'body'}
        muted={!text}
        tone={active ? 'info' : undefined}
        numberOfLines={1}
        style={styles.text}
      >
        {text || placeholder}
      </AppText>
      <Icon name={icon} size={18} />
    </Row>
  );
}

const styles = StyleSheet.create({
  face: { paddingHorizontal: 12 },
  text: { flexGrow: 1, flexShrink: 1 },
});
