import { router } from 'expo-router';
import { useAccount } from '@/hooks/useAccount';
import { useAppDispatch } from '@/hooks/useAppStore';
import type { Role, SubjectKind } from '@/services/api/generated';
import { studioSelected } from '@/store/sessionSlice';

type Subject = { subjectKind: SubjectKind | null; subjectId: string | null; studioId?: string };

function getSubjectPath(kind: SubjectKind, id: string | null, role: Role): string {
  const paths: Record<SubjectKind, string> = {
    event: role === 'coach' ? `/roster/${id}` : `/classes/${id}`,
    entitlement: `/credits/${id}`,
    purchase: `/purchases/${id}`,
    subscription: `/subscriptions/${id}`,
    payment_methods: '/payment-methods',
    client: `/client/${id}`,
    direct_debits: '/direct-debits',
  };
  return paths[kind];
}

/** Selects the subject's studio first, because screens use its time zone and its credits. */
export function useOpenSubject() {
  const dispatch = useAppDispatch();
  const { user } = useAccount();
  return ({ subjectKind, subjectId, studioId }: Subject) => {
    if (!subjectKind) return;
    if (studioId) dispatch(studioSelected(studioId));
    router.push(getSubjectPath(subjectKind, subjectId, user.role));
  };
}
