import type { CalendarDate } from '@/domain/calendar';
import type { InspectionOutcome } from '@/domain/inspection';

import type { UserDatabase } from './local-store';
import { getUserState } from './users';

export interface InspectionDraftAnswer {
  result: InspectionOutcome | null;
  note: string;
  photoFileName: string | null;
}

/** The unsaved checklist. It is persisted because Android can restart the app while the camera is open. */
export interface InspectionDraft {
  vehicleId: string;
  date: CalendarDate;
  /** Keyed by inspection item id. */
  answers: Record<string, InspectionDraftAnswer>;
  /** The item for which the camera or the photo library is open. */
  cameraItemId: string | null;
}

export function findInspectionDraft(
  db: UserDatabase,
  vehicleId: string,
  date: CalendarDate,
): InspectionDraft | null {
  const draft = getUserState(db).inspectionDraft;
  return draft?.vehicleId === vehicleId && draft.date === date ? draft : null;
}

export function listDraftPhotoFileNames(db: UserDatabase): string[] {
  const answers = getUserState(db).inspectionDraft?.answers ?? {};
  return Object.values(answers).flatMap(({ photoFileName }) => photoFileName ?? []);
}
