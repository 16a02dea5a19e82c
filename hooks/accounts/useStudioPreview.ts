import { skipToken } from '@reduxjs/toolkit/query';
import { useGetStudioPreviewQuery } from '@/services/api/generated';
import { JOIN_CODE_LENGTH } from '@/utils/joinCodes';

/** Looks the studio up once `joinCode` is complete. */
export function useStudioPreview(joinCode: string | null) {
  return useGetStudioPreviewQuery(joinCode?.length === JOIN_CODE_LENGTH ? { joinCode } : skipToken);
}
