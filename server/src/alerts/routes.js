import { alertSettingsSchema } from '@pinfolk/common/schemas/alerts';
import { route } from '../http/route.js';
import { readAlertSettings, updateAlertSettings } from './alertSettings.js';

export const routes = [
  route('GET /me/alerts', {}, (ctx, { memberId }) => readAlertSettings(ctx, memberId)),

  route('PATCH /me/alerts', { body: alertSettingsSchema }, (ctx, { memberId, body }) =>
    updateAlertSettings(ctx, memberId, body),
  ),
];
