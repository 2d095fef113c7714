import { addOpenDefects } from '@/database/company-lists';
import type { InspectionDraft } from '@/database/inspection-draft';
import { upsertInspection } from '@/database/inspections';
import { deletePhoto, insertPhoto, listUnsentPhotos, writeAndDeleteUnusedPhotos } from '@/database/photos';
import { enqueueOperation } from '@/database/queue';
import { updateUserState } from '@/database/users';
import { getCalendarDate } from '@/domain/calendar';
import { type Inspection, type InspectionResult, listNgResults } from '@/domain/inspection';
import { AppError } from '@/errors';

import { type CommandServices, getCommandContext, requireVehicle } from './command-context';
import { cleanOptionalText, cleanRequiredText } from './input-rules';

export interface InspectionResultInput extends Omit<InspectionResult, 'photoKey'> {
  /** Ignored unless the result is NG. */
  photoFileName: string | null;
}

function cleanResult({ itemId, label, result, note }: InspectionResultInput): InspectionResult {
  const cleanNote = result === 'ng' ? cleanRequiredText : cleanOptionalText;
  return { itemId, label, result, note: cleanNote('note', note), photoKey: null };
}

export function saveInspection(
  services: CommandServices,
  input: { vehicleId: string; results: InspectionResultInput[] },
): Inspection {
  const { db, now, timeZone, author } = getCommandContext(services);
  const vehicle = requireVehicle(db, input.vehicleId);
  if (input.results.length === 0) throw new AppError('validation_error', 'results is empty');

  const payload = {
    id: db.generateId(),
    vehicleId: vehicle.id,
    date: getCalendarDate(now, timeZone),
    at: now,
    results: input.results.map(cleanResult),
  };
  const allOk = listNgResults(payload).length === 0;
  const inspection = { ...payload, ...author, vehiclePlate: vehicle.plate, vehicleName: vehicle.name, allOk };

  writeAndDeleteUnusedPhotos(db, services.photoStore, () => {
    upsertInspection(db, inspection);
    for (const { itemId, result, photoFileName: fileName } of input.results) {
      if (result === 'ng' && fileName !== null)
        insertPhoto(db, { inspectionId: inspection.id, itemId, fileName });
    }
    addOpenDefects(db, inspection);
    updateUserState(db, { inspectionDraft: null });
    enqueueOperation(db, inspection.id, { kind: 'inspection.create', payload });
  });
  void services.sync.flush();
  return inspection;
}

export function saveInspectionDraft(services: CommandServices, inspectionDraft: InspectionDraft): void {
  const { db } = getCommandContext(services);
  writeAndDeleteUnusedPhotos(db, services.photoStore, () => updateUserState(db, { inspectionDraft }));
}

/** The inspection keeps its NG result and note. A photo that can still be uploaded is not removed. */
export function removeRejectedPhoto(services: CommandServices, fileName: string): void {
  const db = services.session.getUserDatabase();
  const photo = listUnsentPhotos(db).find((candidate) => candidate.fileName === fileName);
  if (photo?.errorCode) writeAndDeleteUnusedPhotos(db, services.photoStore, () => deletePhoto(db, photo));
}
