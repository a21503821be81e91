import type { ReactElement } from 'react';

import { listCharts } from '@domain/reports/charts';
import { listHeadlineFigures } from '@domain/reports/figures';
import type { Report } from '@domain/reports/reportSchema';

import { Grid } from '@/components/Layout';
import { StatCard } from '@/components/StatCard';
import { useMember } from '@/contexts/MemberContext';

import { ChartCard } from './ChartCard';

export function HeadlineFigures({ report }: { report: Report }): ReactElement {
  return (
    <Grid minColumnWidth={135}>
      {listHeadlineFigures(report).map((figure) => (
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
