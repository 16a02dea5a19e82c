import { router } from 'expo-router';
import { useAppDispatch } from '@/hooks/useAppStore';
import { studioSelected } from '@/store/sessionSlice';

/** Selects a studio, and closes the screens that show the previous one. */
export function useOpenStudio() {
  const dispatch = useAppDispatch();
  return function openStudio(studioId: string) {
    dispatch(studioSelected(studioId));
    router.dismissTo('/schedule');
  };
}
