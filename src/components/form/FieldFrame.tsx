import { type ComponentRef, type ReactNode, use, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

import { Text } from '../Text';
import { InvalidFieldsContext } from './FormFields';

export interface FieldProps {
  label: string;
  error?: string;
  /** Shown under the input while there is no error. */
  hint?: string;
  /** Screen readers still read a hidden label. */
  isLabelHidden?: boolean;
  isOptional?: boolean;
  className?: string;
}

interface FieldFrameProps extends FieldProps {
  labelVariant?: 'label' | 'caption' | 'subheading';
  children: ReactNode;
}

/** The label above an input, and the error or hint below it. */
export function FieldFrame({
  label,
  error,
  hint,
  isLabelHidden,
  isOptional,
  className = '',
  labelVariant = 'label',
  children,
}: FieldFrameProps): ReactNode {
  const { t } = useTranslation();
  const invalidFields = use(InvalidFieldsContext);
  const viewRef = useRef<ComponentRef<typeof View>>(null);

  useEffect(() => {
    const view = viewRef.current;
    if (!error || !view) return;
    const field = { view, announcement: `${label}: ${error}` };
    // Inside FormFields, only the topmost error is announced.
    if (!invalidFields) AccessibilityInfo.announceForAccessibility(field.announcement);
    invalidFields?.add(field);
    return () => void invalidFields?.delete(field);
  }, [label, error, invalidFields]);

  return (
    <View ref={viewRef} collapsable={false} className={`gap-1.5 ${className}`}>
      {!isLabelHidden && (
        <View className="flex-row items-baseline gap-2">
          <Text variant={labelVariant} className="shrink">
            {label}
          </Text>
          {isOptional && <Text variant="caption">{t('optional')}</Text>}
        </View>
      )}
      {children}
      {error ? (
        <Text role="alert" variant="caption" weight="medium" color="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}
