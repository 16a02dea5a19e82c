import { createAction } from '@reduxjs/toolkit';

/** Makes every mounted query refetch. See store/revalidation.ts. */
export const serverDataChanged = createAction('server/dataChanged');
export const serverReachabilityChanged = createAction<boolean>('server/reachabilityChanged');
export const sessionTokenRejected = createAction('server/sessionTokenRejected');
