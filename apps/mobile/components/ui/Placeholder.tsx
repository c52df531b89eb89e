import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '@/constants/Icons';
import { FORM_WIDTH } from '@/constants/Layout';
import { useColors } from '@/hooks/appearance';
import { AppText } from './AppText';
import { Button, type Actions } from './Button';
import { Column } from './Column';
import { Icon } from './Icon';

export interface PlaceholderProps {
  icon: IconName;
  text: string;
  action?: Actions[number];
  secondaryAction?: Actions[number];
}

/** Stands where there is nothing to show, and says what to do next. */
export function Placeholder({ icon, text, action, secondaryAction }: PlaceholderProps): ReactElement {
  return (
    <Column gap={16} style={styles.placeholder}>
      <View style={[styles.disc, { backgroundColor: useColors().tones.info.soft }]}>
        <Icon name={icon} size={28} tone="info" />
      </View>
      <AppText muted center style={styles.text}>
        {text}
      </AppText>
      {action && <Button {...action} />}
      {secondaryAction && <Button {...secondaryAction} kind="plain" />}
    </Column>
  );
}

const styles = StyleSheet.create({
  placeholder: { alignItems: 'center', paddingHorizontal: 24, paddingVertical: 48 },
  disc: { padding: 16, borderRadius: 32 },
  text: { maxWidth: FORM_WIDTH },
});
