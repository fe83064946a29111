/** `index` counts the reads or writes since the predicate was installed, from 0. */
type FaultPredicate = (key: string, index: number) => boolean;

export type FaultControls = {
  /** Rejects writes to `key`, or to every key, until `acceptWrites`. */
  rejectWrites: (key?: string) => void;
  rejectWritesWhere: (isRejected: FaultPredicate) => void;
  acceptWrites: () => void;
  rejectReadsWhere: (isRejected: FaultPredicate) => void;
  acceptReads: () => void;
  delayWrites: (milliseconds: number) => void;
};

type FaultInjector = {
  controls: FaultControls;
  /** A fake calls these before each disk access. They throw when it has to fail. */
  checkRead: (key: string) => void;
  checkWrite: (key: string) => Promise<void>;
};

function createCheck(operation: string, isRejected: FaultPredicate): (key: string) => void {
  let callCount = 0;
  return (key) => {
    callCount += 1;
    if (isRejected(key, callCount - 1)) {
      throw new Error(`Injected ${operation} failure: key=${key}`);
    }
  };
}

export function createFaultInjector(): FaultInjector {
  let checkRead = createCheck('read', () => false);
  let checkWrite = createCheck('write', () => false);
  let writeDelayMs = 0;

  function rejectReadsWhere(isRejected: FaultPredicate): void {
    checkRead = createCheck('read', isRejected);
  }

  function rejectWritesWhere(isRejected: FaultPredicate): void {
    checkWrite = createCheck('write', isRejected);
  }

  return {
    checkRead: (key) => checkRead(key),
    async checkWrite(key) {
      if (writeDelayMs > 0) await new Promise((resolve) => setTimeout(resolve, writeDelayMs));
      checkWrite(key);
    },
    controls: {
      rejectReadsWhere,
      rejectWritesWhere,
      rejectWrites: (rejectedKey) => rejectWritesWhere((key) => key === (rejectedKey ?? key)),
      acceptWrites: () => rejectWritesWhere(() => false),
      acceptReads: () => rejectReadsWhere(() => false),
      delayWrites(milliseconds) {
        writeDelayMs = milliseconds;
      },
    },
  };
}
