import { CURRENCIES, parsePrice, toDecimal } from '@pinfolk/common/money';
import { parseContactArguments } from '../members/contact.js';
import { findViolations } from './audit.js';
import { readBalances } from './balances.js';

const PAID_USAGE = 'paid ORGANISER AMOUNT CURRENCY';

const formatAmount = (amountMinor, currency) => `${toDecimal(amountMinor, currency)} ${currency}`;

function formatBalance({ contact, handle, currency, owedMinor, upcomingMinor }) {
  const line = `${contact}  ${handle}  ${formatAmount(owedMinor, currency)}`;
  if (owedMinor < 0) return `${line}  (refunded after it was paid out)`;
  const refundableMinor = Math.min(owedMinor, upcomingMinor);
  if (refundableMinor === 0) return line;
  return `${line}  (${formatAmount(refundableMinor, currency)} of it is for events that have not ended)`;
}

async function printBalances(ctx, { print }) {
  const balances = await readBalances(ctx, null);
  if (balances.length === 0) print('No organiser is owed anything.');
  for (const balance of balances) print(formatBalance(balance));
}

/** Returns `{ handle }`, `{ email }` or `{ phone }`. */
const parseOrganiser = (args) => (/^Guest-\w+$/.test(args[0]) ? { handle: args[0] } : parseContactArguments(args));

function parsePayoutArguments(args) {
  if (args.length < 3) throw new Error(`Usage: npm run admin -- ${PAID_USAGE}`);
  const currency = args.at(-1).toUpperCase();
  if (!Object.hasOwn(CURRENCIES, currency)) {
    throw new Error(`CURRENCY "${args.at(-1)}" is not a supported currency code.`);
  }
  const { priceMinor: amountMinor, error } = parsePrice(args.at(-2), currency);
  if (!amountMinor) throw new Error(`AMOUNT "${args.at(-2)}" is not valid. ${error ?? 'It must be more than 0.'}`);
  return { where: parseOrganiser(args.slice(0, -2)), amountMinor, currency };
}

async function recordPayout(ctx, { args, print }) {
  const { where, amountMinor, currency } = parsePayoutArguments(args);
  const [identifier] = Object.values(where);

  const remainingMinor = await ctx.db.transaction(async (transaction) => {
    const organiser = await ctx.models.Member.findOne({ where, lock: transaction.LOCK.NO_KEY_UPDATE, transaction });
    if (!organiser) throw new Error(`No member has the contact or handle "${identifier}".`);

    const balances = await readBalances(ctx, organiser.id, transaction);
    const owedMinor = balances.find((balance) => balance.currency === currency)?.owedMinor ?? 0;
    if (amountMinor > owedMinor) {
      throw new Error(`${identifier} is owed only ${formatAmount(owedMinor, currency)}. Nothing was recorded.`);
    }
    const payout = { organiserId: organiser.id, amountMinor, currency, paidAt: ctx.clock.now() };
    await ctx.models.Payout.create(payout, { transaction });
    return owedMinor - amountMinor;
  });

  print(
    `Recorded ${formatAmount(amountMinor, currency)}. ${identifier} is now owed ${formatAmount(remainingMinor, currency)}.`,
  );
}

async function runAudit(ctx, { print }) {
  const violations = await findViolations(ctx);
  for (const violation of violations) print(violation);
  if (violations.length > 0) throw new Error(`The audit failed. Violations found: ${violations.length}.`);
  print('The audit found no violations.');
}

/** @type {Record<string, import('../features.js').Command>} */
export const commands = {
  owed: {
    usage: 'owed',
    summary: 'Lists what the operator owes each organiser, by currency',
    run: printBalances,
  },
  paid: {
    usage: PAID_USAGE,
    summary: 'Records a payout to the organiser with this contact or handle. It moves no money.',
    run: recordPayout,
  },
  audit: {
    usage: 'audit',
    summary: 'Checks the seat and money invariants, and exits with status 1 on any violation',
    run: runAudit,
  },
};
