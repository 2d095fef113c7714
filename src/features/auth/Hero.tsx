import { Image } from 'expo-image';
import { Fragment, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Gradient } from '@/components/Gradient';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { EVENT_ICONS } from '@/features/timeline/event-icons';

const MIN_LARGE_WINDOW = { width: 375, height: 760 };
const LOGO_STYLE = { width: 44, height: 44, borderRadius: 12 };
const ILLUSTRATED_EVENT_TYPES = ['start', 'loadDone', 'arriveDelivery', 'end'] as const;

export interface HeroProps {
  headline: string;
  summary?: string;
}

/** A day's events on a line that ends in the report. */
function DayIllustration(): ReactNode {
  return (
    <View className="mt-auto flex-row items-center">
      {ILLUSTRATED_EVENT_TYPES.map((type) => (
        <Fragment key={type}>
          <View className="h-11 w-11 items-center justify-center">
            <View className="absolute inset-0 rounded-full bg-on-fill opacity-15" />
            <Icon name={EVENT_ICONS[type].outline} color="on-fill" />
          </View>
          <View className="h-0.5 flex-1 bg-on-fill opacity-15" />
        </Fragment>
      ))}
      <View className="h-11 w-11 items-center justify-center rounded-full bg-on-fill">
        <Icon name="document-text" size={22} color="primary" />
      </View>
    </View>
  );
}

export function Hero({ headline, summary }: HeroProps): ReactNode {
  const { width, height } = useWindowDimensions();
  const isLarge = width >= MIN_LARGE_WINDOW.width && height >= MIN_LARGE_WINDOW.height;
  return (
    <Gradient
      name="signIn"
      isVertical
      className={`grow px-4 ${isLarge ? 'gap-6 pb-12 pt-6' : 'gap-4 pb-9 pt-5'}`}
    >
      <View className="flex-row items-center gap-2.5">
        <Image source={require('../../../assets/logo.png')} accessibilityLabel="" style={LOGO_STYLE} />
        <Text variant="title" weight="heavy" color="on-fill">
          Haulbook
        </Text>
      </View>
      <View className="mt-auto gap-3">
        <Text
          role="heading"
          variant={isLarge ? 'display' : 'headline'}
          weight="heavy"
          color="on-fill"
          allowFontScaling={false}
          numberOfLines={2}
          adjustsFontSizeToFit
        >
          {headline}
        </Text>
        {summary !== undefined && (
          <Text size={16} color="on-fill-muted">
            {summary}
          </Text>
        )}
      </View>
      {isLarge && <DayIllustration />}
    </Gradient>
  );
}
