import { useNow } from '@/context/ClockContext';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectIsSubscribed } from '@/store/billing/billingSelectors';

export function useIsSubscribed(): boolean {
  const now = useNow();
  return useAppSelector((state) => selectIsSubscribed(state, now));
}
