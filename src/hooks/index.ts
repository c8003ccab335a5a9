// The hooks that every screen starts from. Those of one subject are imported from their own files.
export { errorMessage } from '../lib/errors';
export { useNow, useToday } from './useNow';
export {
  useAll,
  useFind,
  useHousehold,
  useMe,
  useMember,
  useMembers,
  useRow,
  useRows,
  useRowsShallow,
} from './useRows';
export { useDraft, useSetting, useUnsent } from './useSaved';
export { showFailure, useSend, useTrySend } from './useSend';
export {
  ClientProvider,
  useClient,
  useNewId,
  useOptionalReplica,
  useOptionalSession,
  useOptionalUser,
  useReplica,
  useSession,
  useUser,
} from './useSession';
export { useOnline, usePending, useSyncedAt, useSyncStatus } from './useSyncStatus';
