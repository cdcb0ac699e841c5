import { useMutation } from '@tanstack/react-query';

import { useServices } from '@/core/services/ServicesProvider';
import type { CycleReport } from '@/domain/cycle/report';
import { renderReportHtml } from '@/domain/cycle/reportHtml';

interface ReportSharing {
  shareReport: (report: CycleReport) => void;
  isSharing: boolean;
  hasFailed: boolean;
}

export function useReportSharing(): ReportSharing {
  const { fileSharer } = useServices();
  const { mutate, isPending, isError } = useMutation({
    mutationFn: (report: CycleReport) =>
      fileSharer.sharePdf(`ritu-cycle-report-${report.date}.pdf`, renderReportHtml(report)),
    networkMode: 'always',
    gcTime: 0,
  });
  return { shareReport: mutate, isSharing: isPending, hasFailed: isError };
}
