import { createContext, type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

export const ReduceMotionContext = createContext(false);

export function ReduceMotionProvider({ children }: { children: ReactNode }): ReactElement {
  const [isMotionReduced, setIsMotionReduced] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
    const listener = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsMotionReduced);
    return () => listener.remove();
  }, []);
  return <ReduceMotionContext value={isMotionReduced}>{children}</ReduceMotionContext>;
}
