import { account } from './account/index.js';
import { alerts } from './alerts/index.js';
import { auth } from './auth/index.js';
import { blocking } from './blocking/index.js';
import { blocks } from './blocks/index.js';
import { chat } from './chat/index.js';
import { dashboard } from './dashboard/index.js';
import { dating } from './dating/index.js';
import { door } from './door/index.js';
import { events } from './events/index.js';
import { guests } from './guests/index.js';
import { hosting } from './hosting/index.js';
import { images } from './images/index.js';
import { introductions } from './introductions/index.js';
import { matches } from './matches/index.js';
import { members } from './members/index.js';
import { orders } from './orders/index.js';
import { payments } from './payments/index.js';
import { people } from './people/index.js';
import { places } from './places/index.js';
import { presence } from './presence/index.js';
import { profile } from './profile/index.js';
import { promotions } from './promotions/index.js';
import { requests } from './requests/index.js';
import { safety } from './safety/index.js';
import { seats } from './seats/index.js';
import { service } from './service/index.js';
import { tickets } from './tickets/index.js';

/** @typedef {import('./createServer.js').Context} Context */
/** @typedef {(ctx: Context, memberId: string, transaction: import('sequelize').Transaction) => Promise<any>} MemberHook */

/**
 * What a feature's folder adds to the server. Every part is optional.
 * @typedef {object} Feature
 * @property {(sequelize: import('sequelize').Sequelize) => void} [defineModels]
 * @property {ReturnType<typeof import('./http/route.js').route>[]} [routes]
 * @property {Record<string, import('./realtime/serveSockets.js').SocketEvent>} [socketEvents]
 * @property {Record<string, (ctx: Context, payload: any) => unknown>} [signals] Run in every process by `live.signal`.
 * @property {Record<string, (ctx: Context, payload: any) => Promise<unknown>>} [jobs] Queued by `addJob`.
 * @property {Record<string, (ctx: Context) => Promise<unknown>>} [sweeps] Timed work, run each minute. Safe to overlap.
 * @property {Record<string, Command>} [commands]
 * @property {Record<string, Reportable>} [reportable] By the `kind` that a report names.
 * @property {(ctx: Context, memberId: string) => Promise<object>} [exportData] Its sections of a member's export.
 * @property {MemberHook} [deletionNotices] Gives the `DeletionNotice`s that apply to a member now.
 * @property {MemberHook} [onDelete] Runs before the member's row goes, for whatever a cascade cannot do.
 * @property {MemberHook} [onSuspend]
 * @property {MemberHook} [onSignUp] Runs in the transaction that creates the member.
 */

/**
 * Something that deleting an account would lose or, when `blocking`, that must be settled first.
 * @typedef {{ code: string, message: string, blocking?: boolean }} DeletionNotice
 */

/**
 * A kind of thing that members can report.
 * @typedef {object} Reportable
 * @property {(ctx: Context, reporterId: string, targetId: string) => Promise<Evidence | null>} capture
 * @property {(ctx: Context, target: { targetId: string, ownerId: string }, transaction: object) => Promise<void>} remove
 */

/**
 * A copy of what the reporter could see, and whose it is. A line with no `text` is omitted from the report.
 * @typedef {{ ownerId: string, title: string, lines: { label: string, text?: string }[], imageIds: string[] }} Evidence
 */

/**
 * One of the operator's commands. Its context has only `db`, `models` and `clock`. It fails by throwing.
 * @typedef {object} Command
 * @property {string} usage
 * @property {string} summary
 * @property {import('node:util').ParseArgsConfig['options']} [options]
 * @property {(ctx: object, call: { args: string[], options: object, print: Function }) => Promise<void>} run
 */

/**
 * Lowest first: a feature imports only from those before it.
 * @type {Feature[]}
 */
export const features = [
  images,
  members,
  service,
  places,
  blocks,
  presence,
  profile,
  auth,
  promotions,
  seats,
  events,
  tickets,
  payments,
  orders,
  hosting,
  guests,
  door,
  dashboard,
  dating,
  chat,
  introductions,
  people,
  requests,
  blocking,
  matches,
  alerts,
  safety,
  account,
];
