import {
  abridge,
  attentionKinds,
  describeDue,
  describeIndicators,
  dotted,
  formatInstant,
  formatMonth,
  formatMonths,
  formatNumber,
  formatPeriod,
  trendLabels,
  type AttentionGroup,
  type Dashboard,
  type TrendMonth,
  type TrendName,
} from '@treile/domain';
import type { CanvasElement, Content } from 'pdfmake/interfaces';
import { now } from '../../database/table';
import type { Call } from '../../services/context';
import { storeBytes } from '../../services/files/store';
import * as block from '../../services/pdf/blocks';
import { companyDocument } from '../../services/pdf/companyDocument';
import { textTable } from '../../services/pdf/table';
import { BODY_WIDTH, ink } from '../../services/pdf/theme';
import type { Export } from '../../services/sheets/storeWorkbook';
import { attentionFor } from './attention';
import { dashboardFor } from './figures';
import type { CompanyPeriod } from './inputs';

const TITLE = 'Informe de gestión';
const CHART = { width: BODY_WIDTH / 2 - 10, height: 56 };

function barChart(trend: TrendMonth[], name: TrendName): Content {
  const slot = CHART.width / trend.length;
  const highest = Math.max(1, ...trend.map((month) => month[name] ?? 0));
  const across = (textOf: (month: TrendMonth) => string): Content => ({
    columnGap: 0,
    margin: [0, 2],
    columns: trend.map((month) => ({
      text: textOf(month),
      width: slot,
      alignment: 'center',
      fontSize: 6,
      color: ink.muted,
      noWrap: true,
    })),
  });
  const bars = trend.map((month, index): CanvasElement => {
    const h = Math.max(0.5, ((month[name] ?? 0) / highest) * CHART.height);
    return {
      type: 'rect',
      x: index * slot + 3,
      y: CHART.height - h,
      w: slot - 6,
      h,
      color: month[name] ? ink.primary : ink.border,
    };
  });
  return [
    block.subheading(trendLabels[name]),
    across(({ [name]: value }) => (value === null ? '—' : formatNumber(value, value < 10 ? 1 : 0))),
    { canvas: bars },
    across(({ month }) => formatMonth(month).slice(0, 3)),
  ];
}

function reportBody(dashboard: Dashboard, attention: AttentionGroup[]): Content[] {
  const indicators = Object.values(describeIndicators(dashboard));
  const cards = indicators.map(({ label, value, alarming }): block.Figure => ({
    label,
    value: value ?? '—',
    tone: alarming ? 'red' : undefined,
  }));
  const charts = (...names: TrendName[]): Content => ({
    columnGap: 20,
    columns: names.map((name) => barChart(dashboard.trend, name)),
  });
  // The report is passed around, so it names nobody who was hurt.
  const waiting = attention.map(({ kind, count, lines: [first] }) => [
    attentionKinds[kind].heading,
    formatNumber(count),
    first ? dotted(kind !== 'claim' && abridge(first.title, 70), describeDue(first, now()).text) : '',
  ]);
  return [
    block.title(TITLE),
    block.factsGrid({
      Período: formatPeriod(dashboard),
      Emitido: formatInstant(now()),
      'Dotación promedio': dashboard.averageWorkers ? formatNumber(dashboard.averageWorkers) : 'Sin registrar',
    }),
    block.figures(cards.slice(0, 4)),
    { stack: [block.figures(cards.slice(4))], marginTop: 2 },
    block.together(
      block.sectionHeading(`Tendencia, ${formatMonths(dashboard.trend.map(({ month }) => month))}`),
      charts('accidents', 'auditCompliancePct'),
      charts('frequencyRate', 'severityRate'),
    ),
    textTable(
      block.sectionHeading('Requiere atención'),
      [['Asunto', 'Cantidad', 'Lo más urgente'], ...waiting],
      'No hay asuntos pendientes.',
    ),
    textTable(block.sectionHeading('De dónde sale cada cifra'), [
      ['Indicador', 'Fórmula', 'Cálculo'],
      ...indicators.map(({ label, formula, working, value, detail }) => [
        label,
        formula,
        `${working} = ${value ?? 'sin valor'}\n${detail}`,
      ]),
    ]),
  ];
}

export async function managementReport(call: Call, period: CompanyPeriod): Promise<Export> {
  const body = reportBody(...(await Promise.all([dashboardFor(call, period), attentionFor(call, period.companyId)])));
  const bytes = await companyDocument(call, period.companyId, { title: TITLE, reference: formatPeriod(period) }, body);
  const { id, name, mime } = await storeBytes(call, bytes, {
    name: `${TITLE} ${formatPeriod(period)}.pdf`,
    uploaderId: call.user.id,
  });
  return { fileKey: id, name, mime };
}
