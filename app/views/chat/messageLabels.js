import { MINUTE } from '@pinfolk/common/time';
import { isSameDay } from 'date-fns/isSameDay';
import { formatDay, formatTime } from '../../utils/format';

// Consecutive messages closer than this share one timestamp.
const GROUP_INTERVAL_MS = 5 * MINUTE;

function getReceiptLabel({ deliveredAt, readAt }) {
  if (readAt) return 'Read';
  return deliveredAt ? 'Delivered' : 'Sent';
}

/**
 * Returns the labels around a message as strings, so that a memoised row renders only when one of them changes.
 * @param {{ previous?: object, next?: object, isLastOwnMessage: boolean }} context
 * @returns {{ dayLabel?: string, timeLabel?: string, receiptLabel?: string }}
 */
export function getMessageLabels(message, { previous, next, isLastOwnMessage }) {
  const startsDay = !previous || !isSameDay(previous.sentAt, message.sentAt);
  const endsGroup = !next || Date.parse(next.sentAt) - Date.parse(message.sentAt) > GROUP_INTERVAL_MS;
  return {
    dayLabel: startsDay ? formatDay(message.sentAt) : undefined,
    timeLabel: endsGroup || isLastOwnMessage ? formatTime(message.sentAt) : undefined,
    receiptLabel: isLastOwnMessage ? getReceiptLabel(message) : undefined,
  };
}
