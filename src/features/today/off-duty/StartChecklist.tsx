import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionTitle } from '@/components/SectionTitle';
import { listInspectionItems } from '@/database/company-lists';
import { type Inspection, listNgResults } from '@/domain/inspection';
import { formatAlcoholReading, type RollCall } from '@/domain/roll-call';
import { useFormatter } from '@/i18n/use-formatter';
import { useLocalQuery } from '@/services/use-local-query';

import { type CheckResult, CheckRow } from './CheckRow';
import type { OffDutyState } from './off-duty-state';

export function StartChecklist({ state }: { state: OffDutyState }): ReactNode {
  const { vehicle, preRollCall, inspection, alcoholBlock } = state;
  const { t } = useTranslation(['today', 'records']);
  const { formatTime } = useFormatter();
  const navigation = useNavigation();
  const itemCount = useLocalQuery(listInspectionItems).length;
  const rollCall = alcoholBlock?.rollCall ?? preRollCall;

  function describeRollCall({ at, alcoholMgL, checkerName }: RollCall): CheckResult {
    return {
      tone: alcoholMgL > 0 ? 'danger' : 'success',
      summary: `${formatTime(at)} · ${formatAlcoholReading(alcoholMgL)} mg/L · ${checkerName}`,
    };
  }

  function describeInspection({ at, allOk, results }: Inspection): CheckResult {
    const time = formatTime(at);
    const ngCount = listNgResults({ results }).length;
    return allOk
      ? { tone: 'success', summary: t('checks.allOk', { time }) }
      : { tone: 'warning', summary: t('checks.ngCount', { time, ngCount }) };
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
        result={rollCall && describeRollCall(rollCall)}
        onPress={alcoholBlock ? undefined : () => openCheck('PreRollCall')}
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
