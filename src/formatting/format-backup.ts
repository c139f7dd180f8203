import type { DataSummary } from '../domain/backup/backup';
import type { Locale } from '../domain/locale';
import { formatCount } from './format-count';
import { formatDate } from './format-date';
import { getNumberFormat } from './intl-cache';

/** Returns "12 KB" or "1.4 MB", in the decimal units that phones use. */
export function formatFileSize(sizeBytes: number, { languageTag }: Locale): string {
  const numberFormat = getNumberFormat(languageTag, { maximumFractionDigits: 1 });
  const sizeKilobytes = Math.ceil(sizeBytes / 1000);
  if (sizeKilobytes < 1000) return `${numberFormat.format(sizeKilobytes)} KB`;
  return `${numberFormat.format(sizeKilobytes / 1000)} MB`;
}

/** Returns "2 projects, 1,200 entries, the latest on Jan 5, 2027". */
export function formatDataSummary(summary: DataSummary, locale: Locale): string {
  const projects = formatCount(summary.projectCount, ['project', 'projects'], locale.languageTag);
  const entries = formatCount(summary.entryCount, ['entry', 'entries'], locale.languageTag);
  if (summary.latestEntryAt === null) return `${projects}, ${entries}`;
  return `${projects}, ${entries}, the latest on ${formatDate(summary.latestEntryAt, locale)}`;
}
