import {useRoute} from '@react-navigation/native';
import {lruMemoize} from '@reduxjs/toolkit';
import {useMemo} from 'react';
import {omitPendingOp} from '../../../../redux/selectors/queue';

/**
 * Returns `getBaseState(state)`: the state without the queued operation that this form is editing,
 * so that the operation's own allocations do not count as settled.
 */
export const useBaseState = () => {
  const operationId = useRoute().params?.editedOperationId;
  return useMemo(
    () => lruMemoize(state => omitPendingOp(state, operationId && {client_op_id: operationId})),
    [operationId],
  );
};
