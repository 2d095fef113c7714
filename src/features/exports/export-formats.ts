import type { ExportCsvData } from '@/api/generated';
import type { Role } from '@/domain/company';

export type PdfFormat = 'dailyReports' | 'rollCallRegister' | 'monthlyInspection';
export type CsvDataset = ExportCsvData['path']['dataset'];
export type ExportFormat = PdfFormat | CsvDataset;

// A driver reads only their own records, which would leave a company's register or a vehicle's sheet incomplete.
export const PDF_FORMATS: Record<Role, PdfFormat[]> = {
  driver: ['dailyReports'],
  manager: ['dailyReports', 'rollCallRegister', 'monthlyInspection'],
};

export const CSV_DATASETS: CsvDataset[] = ['shifts', 'events', 'stops', 'roll-calls', 'inspections'];

export function isCsvDataset(format: ExportFormat): format is CsvDataset {
  return CSV_DATASETS.some((dataset) => dataset === format);
}

/** Roll-calls and inspections also exist without a shift, as after a blocked start. */
export function requiresShifts(format: ExportFormat): boolean {
  return format === 'dailyReports' || format === 'shifts' || format === 'events' || format === 'stops';
}
