/** Returns the window that runs `phone`: its frame in the wide layout, and this window in the narrow one. */
const getPhoneWindow = (phone) => window.frames[`phone${phone}`] ?? window;

/** Delivers a link to `phone`, as a tap in another app would. */
export function LinkOpener({ phone }) {
  function openLink(formData) {
    getPhoneWindow(phone).location.hash = formData.get('url').trim();
  }

  return (
    <section>
      <h2>Open a link on phone {phone}</h2>
      <form className="choices" action={openLink}>
        <input required name="url" type="url" aria-label="Link" placeholder="A shared event or a door invitation" />
        <button>Open</button>
      </form>
    </section>
  );
}
