import { describeBalance } from '@/components/quotes/texts/balance';
import { listMonthLabels } from '@/components/quotes/texts/months';
import type { PvDetails, QuoteSnapshot } from '@/core/quotes/types';
import { calculateBarLayout } from '@/ui/charts/bar-layout';
import type { Localizer } from '@/ui/i18n/localizer';
import { lightColors as colors } from '@/ui/theme/tokens';

import { html, type Markup } from './markup';

const WIDTH = 660;
const PLOT_HEIGHT = 110;
const LABEL_HEIGHT = 20;
const BAR_GAP = 6;
const TEXT_ANCHORS = ['start', 'middle', 'end'];

type Bar = { x: number; y: number; width: number; height: number; color: string };

function renderBar({ x, y, width, height, color }: Bar): Markup {
  return html`<rect
    x="${x}"
    y="${y}"
    width="${width}"
    height="${height}"
    rx="3"
    fill="${color}"
  />`;
}

function renderAxisLabel(label: string, x: number, anchor = 'middle'): Markup {
  const y = PLOT_HEIGHT + LABEL_HEIGHT - 3;

  return html`<text x="${x}" y="${y}" text-anchor="${anchor}">${label}</text>`;
}

function renderChartCard(title: string, summary: Markup, shapes: Markup[], top = 0): Markup {
  const viewBox = `0 ${top} ${WIDTH} ${PLOT_HEIGHT + LABEL_HEIGHT - top}`;

  return html`<div class="card stacked unbroken">
    <div class="row">
      <h2>${title}</h2>
      ${summary}
    </div>
    <svg class="chart" viewBox="${viewBox}">${shapes}</svg>
  </div>`;
}

/** The label extends towards the middle of the plot, so that it is never clipped. */
function renderMarker(label: string, x: number, barTop: number): Markup {
  const isInLeftHalf = x < WIDTH / 2;

  return html`<path d="M${x} ${-LABEL_HEIGHT + 2}V${barTop}" stroke="${colors.text}" />
    <text
      class="marker"
      x="${isInLeftHalf ? x + 6 : x - 6}"
      y="-8"
      text-anchor="${isInLeftHalf ? 'start' : 'end'}"
      >${label}</text
    >`;
}

export function renderBalanceChart(snapshot: QuoteSnapshot, localizer: Localizer): Markup | null {
  const balance = describeBalance(snapshot, localizer);
  if (!balance) return null;

  const { values, marker, axisLabels, finalBalancePln, finalBalanceText } = balance;
  const { bars, baselineY } = calculateBarLayout(values, PLOT_HEIGHT);
  const step = (WIDTH + BAR_GAP) / values.length;
  const width = step - BAR_GAP;

  const shapes = [
    html`<path d="M0 ${baselineY}H${WIDTH}" stroke="${colors.border}" />`,
    ...bars.map((bar, index) =>
      renderBar({
        ...bar,
        x: index * step,
        width,
        color: bar.isNegative ? colors.chartNeutral : colors.chartPositive,
      }),
    ),
    ...axisLabels.map((label, index) =>
      renderAxisLabel(label, (index * WIDTH) / 2, TEXT_ANCHORS[index]),
    ),
  ];
  if (marker) {
    const x = marker.index * step + width / 2;
    shapes.push(renderMarker(marker.label, x, bars[marker.index]?.y ?? baselineY));
  }

  return renderChartCard(
    localizer.t('result.balance.title'),
    html`<b class="${finalBalancePln >= 0 ? 'success' : 'textMuted'}">${finalBalanceText}</b>`,
    shapes,
    -LABEL_HEIGHT,
  );
}

export function renderEnergyChart(details: PvDetails, { t, formatQuantity }: Localizer): Markup {
  const series = [
    {
      label: t('result.pv.production'),
      totalKwh: details.annual_production_kwh,
      values: details.monthly_production_kwh,
      color: colors.pv,
    },
    {
      label: t('result.pv.consumption'),
      totalKwh: details.annual_consumption_kwh,
      values: details.monthly_consumption_kwh,
      color: colors.chartNeutral,
    },
  ];
  const monthLabels = listMonthLabels(t);
  const step = WIDTH / monthLabels.length;
  const width = step / 2 - BAR_GAP;

  // One layout for both series gives them one scale.
  const allValues = series.flatMap(({ values }) => values);
  const { bars } = calculateBarLayout(allValues, PLOT_HEIGHT);

  const shapes = series.flatMap(({ color }, seriesIndex) =>
    bars
      .slice(seriesIndex * monthLabels.length, (seriesIndex + 1) * monthLabels.length)
      .map((bar, monthIndex) => {
        const x = monthIndex * step + BAR_GAP + seriesIndex * (width + 1);
        return renderBar({ ...bar, x, width, color });
      }),
  );
  const labels = monthLabels.map((label, index) => renderAxisLabel(label, (index + 0.5) * step));
  const legend = series.map(
    ({ label, totalKwh, color }) =>
      html`<i class="legend" style="background: ${color}"></i>${label}
        <b>${formatQuantity(totalKwh, 'kWh')}</b>`,
  );

  return renderChartCard(t('result.pv.title'), html`<p>${legend}</p>`, [...shapes, ...labels]);
}
