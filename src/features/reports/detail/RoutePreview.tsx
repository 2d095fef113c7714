import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { Report } from '@/domain/report';
import type { Route } from '@/domain/route';
import { hasRouteContent } from '@/map/route-markers';
import { RouteMap } from '@/map/RouteMap';
import { FLOATING_SHADOW } from '@/theme/effects';

export function RoutePreview({
  report: { shift, events },
  route,
}: {
  report: Report;
  route: Route;
}): ReactNode {
  const { t } = useTranslation('reports');
  const { navigate } = useNavigation();

  if (!hasRouteContent(route.points, events)) {
    return (
      <View className="items-center gap-1 border-b border-border bg-background p-5">
        <Icon name="map-outline" size={24} color="secondary" />
        <Text variant="caption">{t('route.none')}</Text>
      </View>
    );
  }

  return (
    <View className="h-52">
      <RouteMap points={route.points} events={events} interactive={false} />
      <Touchable
        aria-label={t('route.open')}
        onPress={() => navigate('ReportRoute', { shiftId: shift.id })}
        className="absolute inset-0 items-end p-2"
      >
        <View
          className="h-8 w-8 items-center justify-center rounded-full border border-border bg-surface"
          style={FLOATING_SHADOW}
        >
          <Icon name="expand-outline" size={18} color="title" />
        </View>
      </Touchable>
    </View>
  );
}
