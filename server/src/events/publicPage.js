import { formatPrice } from '@pinfolk/common/money';
import { hasVenue, isOnline } from '@pinfolk/common/schemas/events';
import { getSalesStatus, SALES_STATUS_LABELS } from '@pinfolk/common/ticketSales';
import { html } from '../http/page.js';
import { readSeats } from '../seats/seats.js';
import { findVisibleEvent } from './events.js';
import { presentEvent } from './presenter.js';
import { formatEventTime, formatEventDay, formatEventHours } from './times.js';

const LOCALE = 'en-GB';
const STATUS_NOTICES = { cancelled: 'This event has been cancelled.', ended: 'This event has ended.' };

const NOT_FOUND_PAGE = {
  status: 404,
  title: 'Event not found',
  body: html`<h1>We could not find that event</h1>
    <p>It may have been taken down, or the link may be incomplete. Ask whoever sent it for a new one.</p>`,
};

function renderPreviewTags(event) {
  const summary = STATUS_NOTICES[event.status] ?? `${formatEventTime(event)} · ${event.venueName ?? 'Online'}`;
  // A venue may be a home, so the page is for those who have its link and is kept out of search engines.
  return html`<meta name="robots" content="noindex" />
    <meta name="description" content="${summary}" />
    <meta property="og:site_name" content="Pinfolk" />
    <meta property="og:type" content="website" />
    <meta property="og:url" content="${event.shareUrl}" />
    <meta property="og:title" content="${event.title}" />
    <meta property="og:description" content="${summary}" />
    <meta name="twitter:card" content="${event.coverUrl ? 'summary_large_image' : 'summary'}" />
    ${event.coverUrl && html`<meta property="og:image" content="${event.coverUrl}" />`}`;
}

const renderRow = (title, detail, trailing) =>
  html`<div class="row">
    <div><b dir="auto">${title}</b><small>${detail}</small></div>
    ${trailing}
  </div>`;

const renderRowLink = (label, url) => html`<a class="button soft small" href="${url}">${label}</a>`;

function renderVenue({ venueName, lat, lng }) {
  const directionsUrl = `https://www.google.com/maps/dir/?api=1&destination=${lat.toFixed(6)},${lng.toFixed(6)}`;
  return renderRow(venueName, 'In person', renderRowLink('Directions', directionsUrl));
}

function renderTicketType(type, now) {
  const availability =
    SALES_STATUS_LABELS[getSalesStatus(type, now)] ?? `${type.remaining.toLocaleString(LOCALE)} left`;
  return renderRow(type.name, availability, html`<b>${formatPrice(type.priceMinor, type.currency, LOCALE)}</b>`);
}

function renderStoreLinks({ APP_STORE_URL, PLAY_STORE_URL }) {
  return [
    APP_STORE_URL && html`<a class="button soft" href="${APP_STORE_URL}">Get Pinfolk for iPhone</a>`,
    PLAY_STORE_URL && html`<a class="button soft" href="${PLAY_STORE_URL}">Get Pinfolk for Android</a>`,
  ];
}

function renderBody({ settings, clock }, event) {
  const isUpcoming = event.status === 'published';
  const calendarLink = isUpcoming && renderRowLink('Calendar', `${event.shareUrl}/calendar.ics`);
  return html`
    ${event.coverUrl ? html`<img class="cover" src="${event.coverUrl}" alt="" />` : html`<div class="cover"></div>`}
    <div>
      <h1 dir="auto">${event.title}</h1>
      ${event.organiser && html`<small>Hosted by ${event.organiser.handle}</small>`}
    </div>
    ${!isUpcoming && html`<p class="notice">${STATUS_NOTICES[event.status]}</p>`}
    <div>
      ${renderRow(formatEventDay(event), formatEventHours(event), calendarLink)}
      ${hasVenue(event) && renderVenue(event)}
      ${isOnline(event) && renderRow('Online', 'Ticket holders get the link in the app when it starts')}
    </div>
    <a class="button" href="pinfolk://e/${event.id}">Open in Pinfolk</a>
    ${renderStoreLinks(settings)}
    ${
      isUpcoming &&
      html`<section>
        <h2>Tickets</h2>
        ${event.ticketTypes.map((type) => renderTicketType(type, clock.now()))}
      </section>`
    }
    ${
      event.description &&
      html`<section>
        <h2>About</h2>
        <p class="prose" dir="auto">${event.description}</p>
      </section>`
    }
  `;
}

/** Returns the public page of `eventId` for `sendPage`. A draft, removed or unknown event gets the same 404 page. */
export async function buildEventPage(ctx, eventId) {
  const storedEvent = await findVisibleEvent(ctx, undefined, eventId);
  if (!storedEvent) return NOT_FOUND_PAGE;
  const event = presentEvent(ctx, storedEvent, { seats: await readSeats(ctx, [eventId]) });
  return { title: event.title, head: renderPreviewTags(event), body: renderBody(ctx, event) };
}
