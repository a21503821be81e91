import type { ReactElement } from 'react';

import { listCharts } from '@domain/reports/charts';
import { listHeadlineFigures } from '@domain/reports/figures';
import type { Report } from '@domain/reports/reportSchema';

import { Grid } from '@/components/Layout';
import { StatCard } from '@/components/StatCard';
import { useMember } from '@/contexts/MemberContext';

import { ChartCard } from './ChartCard';

export function HeadlineFigures({ report }: { report: Report }): ReactElement {
  const figures = listHeadlineFigures(report);
  // A figure must stay on one line, so a long one gets fewer columns.
  const valueLength = Math.max(...figures.map(({ value }) => value.length));
  return (
    <Grid minColumnWidth={Math.max(135, 30 + 15 * valueLength)}>
      {figures.map((figure) => (
        <StatCard key={figure.title} {...figure} />
      ))}
    </Grid>
  );
}

export function ReportCharts({ report }: { report: Report }): ReactElement {
  const { program } = useMember();
  return (
    <Grid minColumnWidth={300} maxColumnCount={3}>
      {listCharts(report, program.terms).map((chart) => (
        <ChartCard key={chart.title} chart={chart} />
      ))}
    </Grid>
  );
}
