import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Tag } from '@/components/Tag';
import { useLocalQuery } from '@/services/use-local-query';

import { listVehicleDefects } from './vehicle-defects';

export function OpenDefectsTag({ vehicleId }: { vehicleId: string }): ReactNode {
  const { t } = useTranslation('records');
  const defectCount = useLocalQuery(listVehicleDefects, vehicleId).length;

  return defectCount > 0 && <Tag tone="danger" label={t('openDefects', { count: defectCount })} />;
}
