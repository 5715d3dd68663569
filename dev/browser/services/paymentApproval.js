const FRAME_STYLE = 'position: fixed; inset: 0; z-index: 1000; width: 100%; height: 100%; border: 0; background: white';

const waitForEvent = (target, type) => new Promise((resolve) => target.addEventListener(type, resolve, { once: true }));

/**
 * Shows the PayPal stand-in's page over the app, like a phone's in-app browser. A desktop browser cannot follow the
 * final redirect to the app scheme, so this submits the page's form itself and then closes the frame.
 * @type {import('@pinfolk/app/services/device/paymentApproval').PaymentApproval}
 */
export const paymentApproval = {
  async requestApproval(approveUrl) {
    const srcdoc = await (await fetch(approveUrl)).text();
    const frame = Object.assign(document.createElement('iframe'), { title: 'PayPal', style: FRAME_STYLE, srcdoc });
    document.body.append(frame);
    try {
      await waitForEvent(frame, 'load');
      frame.contentDocument.addEventListener('submit', (event) => event.preventDefault());
      const { submitter } = await waitForEvent(frame.contentDocument, 'submit');
      await fetch(approveUrl, { method: 'POST', body: new URLSearchParams({ outcome: submitter.value }) });
    } finally {
      frame.remove();
    }
  },
};
