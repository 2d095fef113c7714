import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { describeEvent } from '@/features/timeline/describe-event';
import { useFormatter } from '@/i18n/use-formatter';

import { ReasonSheet } from './ReasonSheet';
import type { EventSheetProps } from './sheet-props';
import { useShiftEditor } from './use-shift-editor';

export function DeleteEventSheet({ shift, event, onClose }: EventSheetProps): ReactNode {
  const { t } = useTranslation('corrections');
  const formatter = useFormatter(shift.timeZone);
  const { deleteEvent } = useShiftEditor(shift.id);

  return (
    <ReasonSheet
      title={t('deleteEvent.title')}
      consequence={t(event.type === 'breakStart' ? 'deleteEvent.breakMessage' : 'deleteEvent.message', {
        event: describeEvent(event, formatter),
      })}
      commonReasons={['wrongButton', 'duplicate']}
      isDestructive
      onConfirm={(reason) => deleteEvent(event.id, reason)}
      onClose={onClose}
    />
  );
}
