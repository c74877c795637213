import { useState } from "react";
import { useTranslation } from "react-i18next";
import { InlineAlert } from "../../components/InlineAlert.js";
import { OptionRow } from "../../components/OptionRow.js";
import { buildFlightReport } from "../../formats/report/buildFlightReport.js";
import { useServices } from "../../state/ServicesContext.js";
import { useFormatter } from "../../state/useFormatter.js";
import { useLocalMutation } from "../../state/useLocalQuery.js";
import { useSettings } from "../../state/useSettings.js";
import { waitForPaint } from "../../utils/waitForPaint.js";
import { PhotoPositionsDialog } from "./PhotoPositionsDialog.js";

/** The rows that export a mission's photo positions and its PDF report. */
export function Deliverables({ record, review, coverageQuery }) {
  const { t } = useTranslation();
  const { printing, clock, crashReporter } = useServices();
  const formatter = useFormatter();
  const { units } = useSettings();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const hasPhotos = record.photos.length > 0;

  async function shareReport({ checklistResults, safetyProfiles }) {
    await waitForPaint();
    const checklists = await Promise.all(record.flights.map(({ id }) => checklistResults.listByFlight(id)));
    const safetyProfile = await safetyProfiles.get(record.mission.id);
    const coverage = coverageQuery.isSuccess
      ? coverageQuery.data
      : (await coverageQuery.refetch({ throwOnError: true })).data;
    const report = { ...record, review, coverage, checklists, safetyProfile, createdAt: clock.now() };
    await printing.sharePdf(buildFlightReport({ ...report, t, formatter, units }));
  }
  const reportExport = useLocalMutation(shareReport, { onError: (error) => crashReporter.captureException(error) });

  return (
    <>
      <OptionRow
        icon="list"
        trailingIcon="share-outline"
        title={t("summary.positions.title")}
        description={t(hasPhotos ? "summary.positions.description" : "summary.positions.noPhotos")}
        disabled={!hasPhotos}
        onPress={() => setIsDialogVisible(true)}
      />
      <OptionRow
        icon="document-text-outline"
        trailingIcon="share-outline"
        title={t("report.title")}
        description={t(reportExport.isPending ? "summary.reportPending" : "summary.reportDescription")}
        isLoading={reportExport.isPending}
        onPress={() => reportExport.mutate()}
      />
      {reportExport.isError && <InlineAlert tone="error" message={t("summary.exportFailed")} />}
      <PhotoPositionsDialog visible={isDialogVisible} record={record} onDismiss={() => setIsDialogVisible(false)} />
    </>
  );
}
