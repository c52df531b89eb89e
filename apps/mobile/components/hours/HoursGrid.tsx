import {
  EXPOSURE_FIELDS,
  exposureLabels,
  formatMonth,
  formatNumber,
  monthOf,
  monthOfHoursSchema,
  monthsIn,
  readPastedHours,
  type Day,
  type GridCell,
  type HoursWorked,
  type MonthOfHours,
} from '@treile/domain';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { object } from 'yup';
import { Screen } from '@/components/shell/Screen';
import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Column';
import { FilterPicker } from '@/components/ui/FilterPicker';
import { Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { Row } from '@/components/ui/Row';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useDesktop } from '@/hooks/appearance';
import { useCompany, useCompanyId } from '@/hooks/companies';
import { usePeriod } from '@/hooks/dashboard';
import { useForm } from '@/hooks/form';
import { goBack } from '@/hooks/navigation';
import { today } from '@/services/clock';
import { Failure } from '@/services/errors';
import { sendOnline } from '@/services/saveOnline';
import { toast } from '@/services/toast';
import { HoursCell } from './HoursCell';

interface HoursGridProps {
  saved: HoursWorked[];
}

const keyOf = ({ month, name }: GridCell): string => `${month} ${name}`;

/** Only what was typed, so that a colleague's figures in other cells stand. */
function monthsToSave(typed: Record<string, string>): MonthOfHours[] {
  const months: Record<Day, Record<string, string | null>> = {};
  for (const [key, value] of Object.entries(typed)) {
    const [month = '', name = ''] = key.split(' ');
    months[month] = { ...months[month], month, [name]: value.trim() || null };
  }
  return Object.entries(months).map(([month, entry]) => {
    if (!monthOfHoursSchema.isValidSync(entry)) throw new Failure(`Revise ${formatMonth(month)}: use números enteros.`);
    return monthOfHoursSchema.cast(entry);
  });
}

export function HoursGrid({ saved }: HoursGridProps): ReactElement {
  const companyId = useCompanyId();
  const [period, picker] = usePeriod((offered) => monthsIn(offered).length === 12);
  const declaredWorkerCount = useCompany()?.workerCount ?? 0;
  const desktop = useDesktop();
  const months = monthsIn(period);
  const [bySex, setBySex] = useState(
    saved.some(({ femaleHours, femaleWorkers }) => (femaleHours ?? femaleWorkers) !== null),
  );
  const form = useForm({
    schema: object(),
    draft: `hours/${companyId}`,
    initial: { typed: {} as Record<string, string> },
    async save(): Promise<void> {
      await sendOnline('post', '/hours-worked/grid', { companyId, months: monthsToSave(form.values.typed) });
      toast.success('Horas guardadas.');
      goBack('/');
    },
  });
  const fill = (cells: (GridCell & { value: string })[]): void =>
    form.set(({ typed }) => ({
      typed: { ...typed, ...Object.fromEntries(cells.map((cell) => [keyOf(cell), cell.value])) },
    }));
  const paste = (text: string, start: GridCell): void => {
    const pasted = readPastedHours(text, months, start);
    if ('problem' in pasted) return toast.failure(new Failure(pasted.problem));
    fill(pasted.cells);
    if (pasted.cells.some(({ name }) => EXPOSURE_FIELDS.indexOf(name) > 1)) setBySex(true);
  };
  const textIn = (cell: GridCell): string => {
    const value = saved.find(({ month }) => month === cell.month)?.[cell.name] ?? null;
    return form.values.typed[keyOf(cell)] ?? (value === null ? '' : formatNumber(value));
  };
  const lastFilledIndex = months.findLastIndex((month) => saved.some((entry) => entry.month === month));
  // Closing a month starts at its cell, which is usually below the fold.
  const nextMonth = lastFilledIndex >= 0 ? months[lastFilledIndex + 1] : undefined;
  const names = EXPOSURE_FIELDS.slice(0, bySex ? undefined : 2);
  return (
    <Screen
      title="Horas y dotación"
      subtitle={period.label}
      parent="/"
      primary={{ label: 'Guardar', icon: 'check', onPress: form.submit }}
    >
      <Page narrow={!bySex}>
        <Row gap={16}>
          <FilterPicker {...picker} />
          <Column grow />
          <View style={styles.toggle}>
            <SwitchRow label="Por sexo" value={bySex} onChange={setBySex} />
          </View>
        </Row>
        <AppText variant="small" muted>
          {desktop && 'Puede copiar las celdas en Excel y pegarlas en la primera casilla. '}Sin dotación se usa la que
          declara la empresa{declaredWorkerCount > 0 && `: ${formatNumber(declaredWorkerCount)}`}.
        </AppText>
        <Notice tone="danger" text={form.error} />
        <ScrollView horizontal keyboardShouldPersistTaps="handled" contentContainerStyle={styles.scroll}>
          <Column style={{ flexGrow: 1, width: 80 + names.length * 112 }}>
            <Row>
              <View style={styles.month} />
              {names.map((name) => (
                <AppText key={name} variant="label" muted grow style={styles.title}>
                  {exposureLabels[name]}
                </AppText>
              ))}
            </Row>
            {months.map((month) => (
              <Row key={month}>
                <AppText style={styles.month}>{formatMonth(month)}</AppText>
                {names.map((name) => (
                  <HoursCell
                    key={name}
                    month={month}
                    name={name}
                    autoFocus={name === 'hours' && month === nextMonth && month < monthOf(today())}
                    value={textIn({ month, name })}
                    onChange={(value) => fill([{ month, name, value }])}
                    onPaste={(text) => paste(text, { month, name })}
                  />
                ))}
              </Row>
            ))}
          </Column>
        </ScrollView>
      </Page>
    </Screen>
  );
}

const styles = StyleSheet.create({
  toggle: { width: 132 },
  scroll: { flexGrow: 1, padding: 2 },
  month: { width: 72 },
  title: { textAlign: 'right', paddingRight: 12 },
});
