import { useRef, useState } from 'react';

type ExclusiveTask = {
  isRunning: boolean;
  /** Ignores the call while an earlier task is running, so a double tap acts once. */
  runTask: (task: () => Promise<unknown>) => Promise<void>;
};

export function useExclusiveTask(): ExclusiveTask {
  // The ref blocks a second call that arrives before the state has rendered.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function runTask(task: () => Promise<unknown>): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await task();
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { isRunning, runTask };
}
