import { useEffect, useState } from 'react';

import { saveInspectionDraft } from '@/commands/save-inspection';
import { useZodForm } from '@/components/form/use-zod-form';
import { showErrorToast } from '@/components/overlay/toast';
import { listInspectionItems } from '@/database/company-lists';
import {
  findInspectionDraft,
  type InspectionDraft,
  type InspectionDraftAnswer,
} from '@/database/inspection-draft';
import type { UserDatabase } from '@/database/local-store';
import { getCalendarDate } from '@/domain/calendar';
import type { InspectionItem } from '@/domain/inspection';
import { useServices } from '@/services/ServicesProvider';
import { useMembership } from '@/services/session-hooks';

import { type InspectionForm, inspectionSchema } from './inspection-schema';

const EMPTY_ANSWER: InspectionDraftAnswer = { result: null, note: '', photoFileName: null };

function readChecklist(
  db: UserDatabase,
  vehicleId: string,
  timeZone: string,
): { items: InspectionItem[]; draft: InspectionDraft } {
  const items = listInspectionItems(db);
  const date = getCalendarDate(db.clock.now(), timeZone);
  const savedDraft = findInspectionDraft(db, vehicleId, date);
  const answers = Object.fromEntries(items.map(({ id }) => [id, savedDraft?.answers[id] ?? EMPTY_ANSWER]));
  return { items, draft: { vehicleId, date, answers, cameraItemId: savedDraft?.cameraItemId ?? null } };
}

/** Restores today's draft and saves every change to it, so that leaving or a restart loses nothing. */
export function useInspectionForm(vehicleId: string): { items: InspectionItem[]; form: InspectionForm } {
  const services = useServices();
  const { timeZone } = useMembership().company;
  // Read once, so that a download does not change the checklist while it is being filled in.
  const [{ items, draft }] = useState(() =>
    readChecklist(services.session.getUserDatabase(), vehicleId, timeZone),
  );
  const form = useZodForm(inspectionSchema, draft);

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => {
          try {
            saveInspectionDraft(services, { ...draft, ...values });
          } catch (error) {
            showErrorToast(error);
          }
        },
      }),
    [form, services, draft],
  );

  return { items, form };
}
