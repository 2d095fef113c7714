import { memo, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import type { ColorToken } from '@/theme/colors';

import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { answerConfirmation, useConfirmationStore } from './confirmation';
import { Overlay } from './Overlay';

interface DialogButtonProps {
  label: string;
  color: ColorToken;
  onPress: () => void;
}

function DialogButton({ label, color, onPress }: DialogButtonProps): ReactNode {
  return (
    <Touchable feedback="highlight" onPress={onPress} className="min-h-[52px] flex-1 justify-center p-2">
      <Text variant="subheading" color={color} className="text-center">
        {label}
      </Text>
    </Touchable>
  );
}

function cancelConfirmation(): void {
  answerConfirmation(false);
}

// Without `memo`, rendering the Overlay would update OverlayHost, which would render this again.
export const ConfirmationHost = memo(function ConfirmationHost(): ReactNode {
  const { t } = useTranslation();
  const request = useConfirmationStore((state) => state.request);
  useEffect(() => cancelConfirmation, []);
  if (!request) return null;

  const { title, message, confirmLabel, cancelLabel = t('cancel'), destructive } = request;
  return (
    <Overlay label={title} placement="center" onDismiss={cancelConfirmation}>
      <View className="w-80 max-w-full shrink overflow-hidden rounded-sheet border border-border bg-surface">
        <ScrollView alwaysBounceVertical={false} contentContainerClassName="gap-2 px-5 py-6">
          <Text role="heading" variant="heading" className="text-center">
            {title}
          </Text>
          <Text className="text-center">{message}</Text>
        </ScrollView>
        <View className="flex-row border-t border-border">
          <DialogButton label={cancelLabel} color="secondary" onPress={cancelConfirmation} />
          <View className="w-px bg-border" />
          <DialogButton
            label={confirmLabel}
            color={destructive ? 'danger' : 'accent'}
            onPress={() => answerConfirmation(true)}
          />
        </View>
      </View>
    </Overlay>
  );
});
