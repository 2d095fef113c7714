import type { IconName } from '@/components/Icon';
import type { SyncOperation } from '@/database/sync-operation';
import { EVENT_ICONS } from '@/features/timeline/event-icons';
import { i18n } from '@/i18n/i18n';

const KIND_APPEARANCES = {
  'inspection.create': { titleKey: 'records:inspection', icon: 'construct-outline' },
  'inspection.attachPhoto': { titleKey: 'settings:unsent.kind.photo', icon: 'camera-outline' },
  'shift.start': { titleKey: 'settings:unsent.kind.shiftStart', icon: 'document-text-outline' },
  'shift.update': { titleKey: 'settings:unsent.kind.shiftUpdate', icon: 'speedometer-outline' },
  'shift.close': { titleKey: 'settings:unsent.kind.shiftClose', icon: 'checkmark-done-outline' },
  'shift.closeManually': { titleKey: 'settings:unsent.kind.shiftClose', icon: 'checkmark-done-outline' },
  'event.update': { titleKey: 'settings:unsent.kind.eventUpdate', icon: 'location-outline' },
  'event.delete': { titleKey: 'settings:unsent.kind.eventDelete', icon: 'trash-outline' },
  'correction.create': { titleKey: 'settings:unsent.kind.correction', icon: 'create-outline' },
  'trackPoints.append': { titleKey: 'settings:unsent.kind.route', icon: 'navigate-outline' },
} as const;

export function describeOperation({ kind, payload }: SyncOperation): { title: string; icon: IconName } {
  if (kind === 'event.create') {
    return { title: i18n.t(`records:eventType.${payload.type}`), icon: EVENT_ICONS[payload.type].outline };
  }
  if (kind === 'rollCall.create') {
    return { title: i18n.t(`records:rollCallType.${payload.type}`), icon: 'person-outline' };
  }
  const { titleKey, icon } = KIND_APPEARANCES[kind];
  return { title: i18n.t(titleKey), icon };
}
