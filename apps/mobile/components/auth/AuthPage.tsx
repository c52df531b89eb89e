import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Brand } from '@/components/shell/Brand';
import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Column';
import { KeyboardAvoider } from '@/components/ui/KeyboardAvoider';
import { FORM_WIDTH } from '@/constants/Layout';
import { useColors, useDesktop } from '@/hooks/appearance';
import { PromisePanel } from './PromisePanel';

export interface AuthPageProps {
  title: string;
  intro: string;
  children: ReactNode;
}

export function AuthPage({ title, intro, children }: AuthPageProps): ReactElement {
  return (
    <SafeAreaView style={[styles.page, { backgroundColor: useColors().background }]}>
      {useDesktop() && <PromisePanel />}
      <KeyboardAvoider role="main" style={styles.fill}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.centre}>
          <Column gap={16} style={styles.form}>
            <Brand size={44} />
            <Column gap={4} style={styles.heading}>
              <AppText role="heading" variant="title">
                {title}
              </AppText>
              <AppText muted>{intro}</AppText>
            </Column>
            {children}
          </Column>
        </ScrollView>
      </KeyboardAvoider>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: 24 },
  form: { width: '100%', maxWidth: FORM_WIDTH },
  heading: { paddingTop: 8 },
});
