import { useDispatch, useSelector } from 'react-redux';
import { selectIsOffline } from '@/store/connectionSlice';
import type { AppDispatch, RootState } from '@/store/createStore';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

export function useIsOffline(): boolean {
  return useAppSelector(selectIsOffline);
}
