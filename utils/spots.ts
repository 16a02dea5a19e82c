import type { TFunction } from 'i18next';

const FEW_SPOTS = 3;

export function formatSpotsLeft(t: TFunction, spotsLeft: number): string {
  return spotsLeft === 0 ? t('booking.spots.full') : t('booking.spots.left', { count: spotsLeft });
}

export function isAlmostFull(spotsLeft: number): boolean {
  return spotsLeft > 0 && spotsLeft <= FEW_SPOTS;
}
