import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteEvent } from '@/commands/edit-event';
import { useServices } from '@/services/ServicesProvider';

import { ReasonSheet } from './ReasonSheet';
import type { EventSheetProps } from './sheet-props';

export function DeleteEventSheet({ event, onClose }: EventSheetProps): ReactNode {
  const { t } = useTranslation('corrections');
  const services = useServices();

  return (
    <ReasonSheet
      title={t('deleteEvent.title')}
      consequence={t(event.type === 'breakStart' ? 'deleteEvent.breakMessage' : 'deleteEvent.message')}
      commonReasons={['wrongButton', 'duplicate']}
      isDestructive
      onConfirm={(reason) => deleteEvent(services, event.id, reason)}
      onClose={onClose}
    />
  );
}
