import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { parseInZone } from '@/domain/calendar';
import type { Timestamp } from '@/domain/time';
import { useMembership } from '@/services/session-hooks';

import type { OffDutyState } from './off-duty-state';

type Readiness = 'blocked' | 'resting' | 'noVehicle' | 'ready' | 'oneCheck' | 'twoChecks';

function getDayPeriod(now: Timestamp, timeZone: string): 'morning' | 'afternoon' | 'evening' {
  const { hour } = parseInZone(now, timeZone);
  if (hour < 3 || hour >= 18) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}

function getReadiness({
  alcoholBlock,
  finishedDuty,
  vehicle,
  preRollCall,
  inspection,
}: OffDutyState): Readiness {
  if (alcoholBlock) return 'blocked';
  if (finishedDuty) return 'resting';
  if (!vehicle) return 'noVehicle';
  if (preRollCall && inspection) return 'ready';
  return preRollCall || inspection ? 'oneCheck' : 'twoChecks';
}

export function Greeting({ state, now }: { state: OffDutyState; now: Timestamp }): ReactNode {
  const { t } = useTranslation('today');
  const { member, company } = useMembership();
  // The first word is the usual form of address: the given name in English and the family name in Japanese.
  const [name] = member.displayName.split(' ');

  return (
    <View className="gap-0.5">
      <Text variant="headline">
        {t(`greeting.${state.finishedDuty ? 'afterWork' : getDayPeriod(now, company.timeZone)}`, { name })}
      </Text>
      <Text color="secondary">{t(`readiness.${getReadiness(state)}`)}</Text>
    </View>
  );
}
