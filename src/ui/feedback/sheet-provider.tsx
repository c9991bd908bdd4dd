import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createContext,
  use,
  useEffect,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { View } from 'react-native';

const SetOpenCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Hosts the sheets above `children`. */
export function SheetProvider({ children }: { children: ReactNode }): ReactElement {
  const [openCount, setOpenCount] = useState(0);

  return (
    <SetOpenCountContext value={setOpenCount}>
      <BottomSheetModalProvider>
        <View
          collapsable={false}
          importantForAccessibility={openCount > 0 ? 'no-hide-descendants' : 'auto'}
          style={{ flex: 1 }}
        >
          {children}
        </View>
      </BottomSheetModalProvider>
    </SetOpenCountContext>
  );
}

/** Android has no modal views, so the screen is hidden for as long as the caller is mounted. */
export function useHideScreenFromTalkBack(): void {
  const setOpenCount = use(SetOpenCountContext);

  useEffect(() => {
    setOpenCount?.((count) => count + 1);

    return () => setOpenCount?.((count) => count - 1);
  }, [setOpenCount]);
}
