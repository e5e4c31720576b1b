import { useRef, useState } from 'react';

import { getServerErrorCode, type ServerErrorCode } from '../../domain/serverError';
import { useClient, useServices } from '../../hooks/useApp';
import type { AccountContext } from '../../sync/accountSession';
import { describeServerError } from '../shared/describeServerError';

type Flow = (context: AccountContext) => Promise<void>;

export interface ActionFailure<Name extends string = string> {
  name: Name;
  code: ServerErrorCode;
  message: string;
  retryAction: () => void;
}

export interface AccountAction<Name extends string> {
  /** Names the control that shows progress. */
  runningName: Name | null;
  failure: ActionFailure<Name> | null;
  /** Does nothing while another action is running. */
  runAction: (name: Name, flow: Flow) => void;
  clearFailure: () => void;
}

/** Runs one account flow at a time, and keeps its failure for display and for Retry. */
export function useAccountAction<Name extends string>(): AccountAction<Name> {
  const client = useClient();
  const services = useServices();
  const [runningName, setRunningName] = useState<Name | null>(null);
  const [failure, setFailure] = useState<ActionFailure<Name> | null>(null);
  // Autofill can deliver a code twice before the next render.
  const isRunningRef = useRef(false);

  function runAction(name: Name, flow: Flow): void {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setRunningName(name);
    setFailure(null);
    void flow({ client, services })
      .catch((error: unknown) => {
        const code = getServerErrorCode(error);
        if (code === 'unknown') services.crashReporter.reportError(error);
        const message = describeServerError(error);
        setFailure({ name, code, message, retryAction: () => runAction(name, flow) });
      })
      .finally(() => {
        isRunningRef.current = false;
        setRunningName(null);
      });
  }

  return { runningName, failure, runAction, clearFailure: () => setFailure(null) };
}
