import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/components/ui/tones';
import type { NotificationTopic } from '@/services/api/generated';

export const TOPIC_APPEARANCES: Record<NotificationTopic, { icon: IconName; tone: Tone }> = {
  class_changes: { icon: 'calendar', tone: 'warning' },
  bookings: { icon: 'bookmark', tone: 'brand' },
  waitlist: { icon: 'user-check', tone: 'success' },
  credits: { icon: 'layers', tone: 'brand' },
  payments: { icon: 'credit-card', tone: 'info' },
  coach_messages: { icon: 'message-circle', tone: 'brand' },
};
