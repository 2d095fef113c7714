import minBy from 'lodash/minBy';
import {
  type ComponentRef,
  createContext,
  type ReactNode,
  type RefObject,
  useEffect,
  useRef,
  useState,
} from 'react';
import { AccessibilityInfo, type ScrollView, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

type ViewInstance = ComponentRef<typeof View>;

/** Keeps in view the title above a field whose own label is hidden. */
const SCROLL_MARGIN = 104;

interface InvalidField {
  view: ViewInstance;
  /** The label and the error, for screen readers. */
  announcement: string;
}

interface MeasuredField extends InvalidField {
  offsetY: number;
}

/** Holds each field that currently shows an error. */
export const InvalidFieldsContext = createContext<Set<InvalidField> | null>(null);

function measureField(field: InvalidField, ancestor: ViewInstance): Promise<MeasuredField> {
  return new Promise((resolve) =>
    field.view.measureLayout(ancestor, (_x, offsetY) => resolve({ ...field, offsetY })),
  );
}

interface FormFieldsProps {
  scrollViewRef: RefObject<Pick<ComponentRef<typeof ScrollView>, 'scrollTo'> | null>;
  submitCount: number;
  children: ReactNode;
}

/** The content of a form's scroll view. After each submit, it shows and announces the topmost error. */
export function FormFields({ scrollViewRef, submitCount, children }: FormFieldsProps): ReactNode {
  const contentRef = useRef<ViewInstance>(null);
  const [invalidFields] = useState(() => new Set<InvalidField>());

  useEffect(() => {
    async function showTopmostError(content: ViewInstance): Promise<void> {
      // KeyboardAwareScrollView sets the scroll offset on each frame until the keyboard has closed.
      await KeyboardController.dismiss();
      const fields = await Promise.all([...invalidFields].map((field) => measureField(field, content)));
      const topmostField = minBy(fields, 'offsetY');
      if (!topmostField) return;
      scrollViewRef.current?.scrollTo({ y: topmostField.offsetY - SCROLL_MARGIN });
      AccessibilityInfo.announceForAccessibility(topmostField.announcement);
    }

    if (contentRef.current && invalidFields.size > 0) void showTopmostError(contentRef.current);
  }, [submitCount, invalidFields, scrollViewRef]);

  return (
    <InvalidFieldsContext value={invalidFields}>
      <View ref={contentRef} collapsable={false} className="gap-4 p-4">
        {children}
      </View>
    </InvalidFieldsContext>
  );
}
