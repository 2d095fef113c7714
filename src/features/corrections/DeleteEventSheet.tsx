import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ReasonSheet } from './ReasonSheet';
import type { EventSheetProps } from './sheet-props';
import { useShiftEditor } from './use-shift-editor';

export function DeleteEventSheet({ shift, event, onClose }: EventSheetProps): ReactNode {
  const { t } = useTranslation('corrections');
  const { deleteEvent } = useShiftEditor(shift.id);

  return (
    <ReasonSheet
      title={t('deleteEvent.title')}
      consequence={t(event.type === 'breakStart' ? 'deleteEvent.breakMessage' : 'deleteEvent.message')}
      commonReasons={['wrongButton', 'duplicate']}
      isDestructive
      onConfirm={(reason) => deleteEvent(event.id, reason)}
      onClose={onClose}
    />
  );
}
