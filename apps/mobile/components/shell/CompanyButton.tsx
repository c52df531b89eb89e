import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Logo } from '@/components/ui/Logo';
import { Row } from '@/components/ui/Row';
import { Touchable } from '@/components/ui/Touchable';
import { BAR_FONT_SCALE, RADIUS, TOUCH } from '@/constants/Layout';
import { useDesktop } from '@/hooks/appearance';
import { useCompany, useCompanyId } from '@/hooks/companies';
import { Brand } from './Brand';

interface CompanyButtonProps {
  caption?: string;
}

/** The start of a header: the current company, which opens the picker. */
export function CompanyButton({ caption }: CompanyButtonProps): ReactElement {
  const name = useCompany()?.name ?? 'Empresa';
  const desktop = useDesktop();
  return (
    <Row style={[styles.slot, desktop && styles.desktop]}>
      {useCompanyId() ? (
        <Touchable
          aria-label={`${name}. Cambiar de empresa`}
          onPress={() => router.navigate('/companies')}
          style={styles.button}
        >
          {!desktop && <Logo />}
          <View style={styles.shrink}>
            <Row gap={4}>
              <AppText variant="heading" numberOfLines={1} maxFontSizeMultiplier={BAR_FONT_SCALE} style={styles.shrink}>
                {name}
              </AppText>
              <Icon name="down" size={16} />
            </Row>
            {caption ? (
              <AppText variant="small" muted numberOfLines={1} maxFontSizeMultiplier={BAR_FONT_SCALE}>
                {caption}
              </AppText>
            ) : null}
          </View>
        </Touchable>
      ) : (
        <View style={styles.button}>
          <Brand />
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  slot: { flex: 1 },
  desktop: { paddingLeft: 8 },
  button: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: TOUCH,
    paddingHorizontal: 12,
    borderRadius: RADIUS,
  },
  shrink: { flexShrink: 1 },
});
