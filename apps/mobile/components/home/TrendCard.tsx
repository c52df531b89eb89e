import { formatMonth, formatMonths, formatNumber, trendLabels, type TrendMonth, type TrendName } from '@treile/domain';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { SelectField } from '@/components/ui/SelectField';
import { optionsOf } from '@/components/ui/options';
import { typography } from '@/constants/Theme';
import { useColors } from '@/hooks/appearance';
import { useUrlFilters } from '@/hooks/lists';

interface TrendCardProps {
  trend: TrendMonth[];
}

const HEIGHT = 140;
const BAR_SHARE = 0.62;

const shown = (value: number | null): string => (value === null ? '—' : formatNumber(value, value < 10 ? 1 : 0));

/** Bars, since a month may have no value and a line would draw one. */
export function TrendCard({ trend }: TrendCardProps): ReactElement {
  const [{ indicator = '' }, choose] = useUrlFilters();
  const name = indicator in trendLabels ? (indicator as TrendName) : 'auditCompliancePct';
  const { primary, border, muted } = useColors();
  const [width, setWidth] = useState(0);
  const slot = width / trend.length;
  const words = { ...typography.small, color: muted, fontSize: slot < 40 ? 10 : 13 };
  const bars = trend.map(({ month, [name]: value }) => ({
    value: value ?? 0,
    label: formatMonth(month).slice(0, 3),
    topLabelComponent: (): ReactElement => (
      <AppText center style={[words, { width: slot + 12 }]}>
        {shown(value)}
      </AppText>
    ),
  }));
  return (
    <Card roomy>
      <SelectField
        label={`Tendencia, ${formatMonths(trend.map(({ month }) => month))}`}
        options={optionsOf(trendLabels)}
        value={name}
        onChange={(chosen) => choose({ indicator: chosen })}
      />
      <View
        role="img"
        accessible
        aria-label={trend
          .map(({ month, [name]: value }) => `${formatMonth(month)}: ${value === null ? 'sin dato' : shown(value)}`)
          .join('; ')}
        style={{ height: HEIGHT + 40, overflow: 'hidden', paddingLeft: (slot * (1 - BAR_SHARE)) / 2 }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {width > 0 && (
          <BarChart
            key={`${name} ${width}`}
            data={bars}
            width={width}
            height={HEIGHT}
            maxValue={1.15 * Math.max(1, ...bars.map(({ value }) => value))}
            barWidth={slot * BAR_SHARE}
            spacing={slot * (1 - BAR_SHARE)}
            initialSpacing={0}
            endSpacing={0}
            barBorderTopLeftRadius={3}
            barBorderTopRightRadius={3}
            frontColor={primary}
            xAxisColor={border}
            xAxisLabelTextStyle={words}
            yAxisThickness={0}
            yAxisLabelWidth={0}
            hideYAxisText
            hideRules
            disableScroll
            disablePress
          />
        )}
      </View>
    </Card>
  );
}
