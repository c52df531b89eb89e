import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FileImage } from '@/components/files/FileImage';
import { Icon } from '@/components/ui/Icon';
import { signatureColors } from '@/constants/Colors';
import { RADIUS, TOUCH } from '@/constants/Layout';
import { useColors } from '@/hooks/appearance';

interface CompanyLogoProps {
  logoKey: string | null;
}

export function CompanyLogo({ logoKey }: CompanyLogoProps): ReactElement {
  const { soft } = useColors().tones.info;
  if (logoKey)
    return <FileImage key={logoKey} fileKey={logoKey} label="Logo de la empresa" fit="contain" style={styles.logo} />;
  return (
    <View style={[styles.logo, { backgroundColor: soft }]}>
      <Icon name="company" size={24} tone="info" />
    </View>
  );
}

const styles = StyleSheet.create({
  logo: {
    width: TOUCH,
    height: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS,
    backgroundColor: signatureColors.paper,
  },
});
