import { z } from 'zod';
import { flag } from './fields.js';

/** How long a message or request stays unread before the opt-in email is sent. */
export const UNREAD_EMAIL_DELAY_MINUTES = 30;

export const alertSettingsSchema = z
  .object({ messages: flag, requests: flag, matches: flag, reminders: flag, unreadEmail: flag })
  .partial();
