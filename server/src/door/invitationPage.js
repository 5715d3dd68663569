import { html, sendPage } from '../http/page.js';

/** Sends the page that an invitation opens without the app. It never reads `token`, so it reveals nothing about it. */
export function sendInvitationPage(response, token) {
  sendPage(response, {
    title: 'Help at the door',
    head: html`<meta name="robots" content="noindex" />`,
    body: html`<h1>Help at the door</h1>
      <p>An organiser has invited you to scan tickets at their event.</p>
      <a class="button" href="pinfolk://door/${encodeURIComponent(token)}">Open in Pinfolk</a>
      <small>No Pinfolk on this phone yet? Install it, then open this link again. It works for one person.</small>`,
  });
}
