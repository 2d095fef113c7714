import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Gradient } from '@/components/Gradient';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { EVENT_ICONS } from '@/features/timeline/event-icons';

import { BrandMark } from './BrandMark';

const MIN_LARGE_WINDOW = { width: 375, height: 760 };
const ILLUSTRATED_EVENT_TYPES = ['start', 'loadDone', 'arriveDelivery', 'end'] as const;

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

/** `isCompact` omits the summary, which makes room for a notice in the form. */
export function Introduction({ isCompact }: { isCompact: boolean }): ReactNode {
  const { t } = useTranslation('auth');
  const { width, height } = useWindowDimensions();
  const isLarge = width >= MIN_LARGE_WINDOW.width && height >= MIN_LARGE_WINDOW.height;
  return (
    <Gradient
      name="signIn"
      isVertical
      className={`grow px-4 ${isLarge ? 'gap-6 pb-12 pt-6' : 'gap-4 pb-9 pt-5'}`}
    >
      <BrandMark color="on-fill" />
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
          {t('introduction.headline')}
        </Text>
        {!isCompact && (
          <Text size={16} color="on-fill-muted">
            {t('introduction.summary')}
          </Text>
        )}
      </View>
      {isLarge && <DayIllustration />}
    </Gradient>
  );
}
