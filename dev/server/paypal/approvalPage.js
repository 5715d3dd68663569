import { html } from '@pinfolk/server/http/page';
import express from 'express';

export const APPROVAL_PATH = '/dev/paypal/checkoutnow';

const OUTCOME_LABELS = {
  approve: 'Pay now',
  slow: 'Pay, but take 15 minutes to clear',
  decline: 'Pay with a card that is declined',
  cancel: 'Cancel and return',
};

const renderPage = ({ purchaseUnit: { description, amount } }) =>
  html`<!doctype html>
    <html lang="en-GB">
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <link rel="icon" href="data:," />
      <title>PayPal stand-in</title>
      <style>
        body {
          max-width: 360px;
          margin: 48px auto;
          padding: 0 20px;
          font: 16px/1.4 system-ui;
          color: #0e1116;
        }
        h1 {
          margin: 0;
          font-size: 36px;
        }
        form {
          display: grid;
          gap: 10px;
          margin-top: 28px;
        }
        button {
          padding: 14px;
          border: 0;
          border-radius: 999px;
          background: #eef1f4;
          font: 700 15px system-ui;
          cursor: pointer;
        }
        button:first-child {
          background: #003087;
          color: white;
        }
      </style>
      <main>
        <p><b>PayPal stand-in.</b> No real money moves.</p>
        <h1>${amount.value} ${amount.currency_code}</h1>
        <p>${description}</p>
        <form method="post">
          ${Object.entries(OUTCOME_LABELS).map(([outcome, label]) => html`<button name="outcome" value="${outcome}">${label}</button>`)}
        </form>
      </main>
    </html>`.text;

/** Stores the buyer's `outcome`, and returns the URL that PayPal would redirect the buyer to. */
function recordOutcome(record, outcome) {
  if (outcome === 'cancel') return `${record.experience.cancel_url}?token=${record.id}`;
  if (!record.capture) record.outcome = outcome;
  return `${record.experience.return_url}?token=${record.id}&PayerID=STANDINPAYER2`;
}

/**
 * Returns the router for the page at an order's `approveUrl`.
 * @param {import('./store.js').OrderStore} store
 */
export const createApprovalRouter = (store) =>
  express
    .Router()
    .get(APPROVAL_PATH, async (request, response) => {
      const page = await store.updateOrder(String(request.query.token), (record) => record && renderPage(record));
      return page ? response.send(page) : response.sendStatus(404);
    })
    .post(APPROVAL_PATH, express.urlencoded(), express.json(), async (request, response) => {
      const outcome = request.body?.outcome;
      if (!Object.hasOwn(OUTCOME_LABELS, outcome)) {
        return response.status(400).send(`outcome must be one of: ${Object.keys(OUTCOME_LABELS).join(', ')}`);
      }
      const url = await store.updateOrder(
        String(request.query.token),
        (record) => record && recordOutcome(record, outcome),
      );
      return url ? response.redirect(303, url) : response.sendStatus(404);
    });
