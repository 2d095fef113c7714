import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionTitle } from '@/components/SectionTitle';
import { listInspectionItems } from '@/database/company-lists';
import { type Inspection, listNgResults } from '@/domain/inspection';
import { formatAlcoholReading, type RollCall } from '@/domain/roll-call';
import { useFormatter } from '@/i18n/use-formatter';
import { useLocalQuery } from '@/services/use-local-query';

import { CheckRow } from './CheckRow';
import type { OffDutyState } from './off-duty-state';

export function StartChecklist({ state }: { state: OffDutyState }): ReactNode {
  const { vehicle, preRollCall, inspection, alcoholBlock } = state;
  const { t } = useTranslation(['today', 'records']);
  const { formatTime } = useFormatter();
  const navigation = useNavigation();
  const itemCount = useLocalQuery(listInspectionItems).length;

  function describeRollCall({ at, alcoholMgL, checkerName }: RollCall): string {
    return t('checks.rollCallDone', {
      time: formatTime(at),
      reading: formatAlcoholReading(alcoholMgL),
      checker: checkerName,
    });
  }

  function describeInspection({ at, allOk, results }: Inspection): string {
    return t(allOk ? 'checks.allOk' : 'checks.ngCount', {
      time: formatTime(at),
      ngCount: listNgResults({ results }).length,
    });
  }

  function openCheck(routeName: 'PreRollCall' | 'InspectionForm'): void {
    if (vehicle) navigation.navigate(routeName, { vehicleId: vehicle.id });
    else navigation.navigate('VehiclePicker', {});
  }

  return (
    <>
      <SectionTitle title={t('checks.title')} />
      <CheckRow
        stepNumber={1}
        title={t('records:rollCallType.pre')}
        hint={t('checks.rollCallHint')}
        result={preRollCall && describeRollCall(preRollCall)}
        disabled={alcoholBlock !== null}
        onPress={() => openCheck('PreRollCall')}
      />
      <CheckRow
        stepNumber={2}
        title={t('records:inspection')}
        hint={t('checks.itemCount', { count: itemCount })}
        result={inspection && describeInspection(inspection)}
        onPress={() => openCheck('InspectionForm')}
      />
    </>
  );
}
