import {
  type ComponentRef,
  createContext,
  type ReactNode,
  type RefObject,
  useEffect,
  useRef,
  useState,
} from 'react';
import { type ScrollView, View } from 'react-native';

type ViewInstance = ComponentRef<typeof View>;

const SCROLL_MARGIN = 16;

/** Holds the view of each field that currently shows an error. */
export const InvalidFieldsContext = createContext<Set<ViewInstance> | null>(null);

function measureOffsetY(view: ViewInstance, ancestor: ViewInstance): Promise<number> {
  return new Promise((resolve) => view.measureLayout(ancestor, (_x, y) => resolve(y)));
}

interface FormFieldsProps {
  scrollViewRef: RefObject<Pick<ComponentRef<typeof ScrollView>, 'scrollTo'> | null>;
  submitCount: number;
  children: ReactNode;
}

/** The content of a form's scroll view. After each submit, it scrolls to the topmost invalid field. */
export function FormFields({ scrollViewRef, submitCount, children }: FormFieldsProps): ReactNode {
  const contentRef = useRef<ViewInstance>(null);
  const [invalidFields] = useState(() => new Set<ViewInstance>());

  useEffect(() => {
    const content = contentRef.current;
    if (!content || invalidFields.size === 0) return;
    void Promise.all([...invalidFields].map((field) => measureOffsetY(field, content))).then((offsets) =>
      scrollViewRef.current?.scrollTo({ y: Math.min(...offsets) - SCROLL_MARGIN }),
    );
  }, [submitCount, invalidFields, scrollViewRef]);

  return (
    <InvalidFieldsContext value={invalidFields}>
      <View ref={contentRef} collapsable={false} className="gap-4 p-4">
        {children}
      </View>
    </InvalidFieldsContext>
  );
}
