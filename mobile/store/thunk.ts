import { createAsyncThunk } from '@reduxjs/toolkit';
import { toClientError, type ClientError } from '@/services/api-errors';
import type { ClientContext, SessionContext } from '@/sync/context';
import type { SyncEngine } from '@/sync/engine';
import type { SessionManager } from '@/sync/session/session-manager';

/** The thunks' extra argument. */
export interface ClientServices {
  context: ClientContext;
  sessions: SessionManager;
}

interface ThunkConfig {
  extra: ClientServices;
  serializedErrorType: ClientError;
}

/** Creates a thunk whose `unwrap()` rejects with a `ClientError`. */
export function createClientThunk<Result, Argument = void>(
  type: string,
  run: (argument: Argument, context: ClientContext, sessions: SessionManager) => Promise<Result>,
) {
  return createAsyncThunk<Result, Argument, ThunkConfig>(
    type,
    (argument, { extra: { context, sessions } }) =>
      run(argument, context, sessions).catch((error: unknown) => {
        context.reportError(error);
        throw error;
      }),
    { serializeError: toClientError },
  );
}

/** Like `createClientThunk`, for a signed-in user. Without one it rejects with `cancelled`. */
export function createSessionThunk<Result, Argument = void>(
  type: string,
  run: (
    argument: Argument,
    context: SessionContext,
    engine: SyncEngine,
  ) => Result | Promise<Result>,
) {
  return createClientThunk<Result, Argument>(type, (argument, _, sessions) =>
    sessions.runWithEngine((engine) => run(argument, engine.context, engine)),
  );
}
