import type { TFunction } from 'i18next';
import type { Occupant } from '../../lib/occupancy';
import { getMemberColor } from '../../lib/people';
import type { Colors } from '../../theme';

export function getOccupantName(occupant: Occupant, t: TFunction): string {
  if (occupant === 'blocked') return t('common.blocked');
  return typeof occupant === 'string' ? t(`year.${occupant}`) : occupant.displayName;
}

/** "Ingrid Berg: 7 nights" */
export function describeNights(occupant: Occupant, nightCount: number, t: TFunction): string {
  return t('year.occupantNights', { name: getOccupantName(occupant, t), count: nightCount });
}

export function getOccupantColor(occupant: Occupant, colors: Colors): string {
  if (occupant === 'available') return colors.border;
  if (occupant === 'blocked') return colors.textSecondary;
  return getMemberColor(occupant === 'guests' ? null : occupant.colorIndex);
}
