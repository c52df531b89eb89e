import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '@/constants/Colors';
import type { IconName } from '@/constants/Icons';
import { RADIUS } from '@/constants/Layout';
import { useColors } from '@/hooks/appearance';
import { AppText } from './AppText';
import type { Actions } from './Button';
import { ButtonRow } from './ButtonRow';
import { Column } from './Column';
import { Icon } from './Icon';
import { Row } from './Row';

interface NoticeProps {
  /** With no text there is no notice. */
  text: string | undefined;
  tone?: Tone;
  icon?: IconName;
  actions?: Actions;
}

export function Notice({ text, tone = 'info', icon, actions = [] }: NoticeProps): ReactElement | null {
  const { soft } = useColors().tones[tone];
  if (!text) return null;
  return (
    <Column role={tone === 'danger' ? 'alert' : 'status'} style={[styles.notice, { backgroundColor: soft }]}>
      <Row top gap={12}>
        <Icon name={icon ?? (tone === 'info' ? 'info' : 'problem')} tone={tone} />
        <AppText tone={tone} grow>
          {text}
        </AppText>
      </Row>
      <ButtonRow actions={actions} />
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: { padding: 12, borderRadius: RADIUS },
});
