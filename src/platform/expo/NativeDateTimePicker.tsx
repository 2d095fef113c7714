import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import { type DateTimePickerProps, replaceDateOrTime } from '../date-time-picker';

interface CommonOptions {
  mode: DateTimePickerProps['mode'];
  value: Date;
  timeZoneName: string;
  maximumDate: Date | undefined;
}

function buildCommonOptions({ mode, value, timeZone, maximum }: DateTimePickerProps): CommonOptions {
  return {
    mode,
    value: new Date(value),
    timeZoneName: timeZone,
    maximumDate: mode === 'date' && maximum ? new Date(maximum) : undefined,
  };
}

function IosInlinePicker(props: DateTimePickerProps): ReactNode {
  return (
    <DateTimePicker
      {...buildCommonOptions(props)}
      display="spinner"
      // Both locales have the 24-hour clock that the rest of the app shows.
      locale={props.language === 'ja' ? 'ja-JP' : 'en-GB'}
      themeVariant={props.colorScheme}
      accessibilityLabel={props.accessibilityLabel}
      style={{ alignSelf: 'center' }}
      onValueChange={(_event, selection) => props.onChange(replaceDateOrTime(props, selection))}
    />
  );
}

// The library's component opens the dialog again on each render, which would reset the user's selection.
function AndroidDialogPicker(props: DateTimePickerProps): ReactNode {
  const { mode, onChange, onClose } = props;

  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      ...buildCommonOptions(props),
      is24Hour: true,
      onValueChange(_event, selection) {
        onChange(replaceDateOrTime(props, selection));
        onClose();
      },
      onDismiss: onClose,
    });
  });

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

export function NativeDateTimePicker(props: DateTimePickerProps): ReactNode {
  return Platform.OS === 'android' ? <AndroidDialogPicker {...props} /> : <IosInlinePicker {...props} />;
}
