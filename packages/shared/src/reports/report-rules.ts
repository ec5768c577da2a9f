import { currentDay } from '../timesheet';
import type { SiteReport } from '../types';

export type ReportProblem = 'title' | 'date' | 'body';

const NEEDED: Record<SiteReport['status'], ReportProblem[]> = {
  draft: ['title'],
  final: ['title', 'date', 'body'],
};

export function blankReport(id: string): SiteReport {
  return {
    id,
    title: '',
    job: '',
    date: currentDay(),
    weather: '',
    body: '',
    photoFiles: [],
    measurementIds: [],
    checklistRunIds: [],
    status: 'draft',
    updatedAt: new Date().toISOString(),
  };
}

/** The fields that must be filled in before the report can be saved with this status. */
export function reportProblems(report: SiteReport, status: SiteReport['status']): ReportProblem[] {
  return NEEDED[status].filter((field) => !report[field]?.trim());
}

export type ReportEdit = Partial<Omit<SiteReport, 'id' | 'status' | 'updatedAt'>>;

/** Any edit returns a final report to draft. */
export function editReport(report: SiteReport, edit: ReportEdit): SiteReport {
  return { ...report, ...edit, status: 'draft' };
}

/** The report as it is saved. */
export function tidyReport(report: SiteReport, status: SiteReport['status']): SiteReport {
  return {
    ...report,
    title: report.title.trim(),
    job: report.job.trim(),
    weather: report.weather.trim(),
    status,
    updatedAt: new Date().toISOString(),
  };
}
