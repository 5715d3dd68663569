/** What the app needs to know about this installation. */
export const presentService = ({ settings, sms }) => ({
  phoneSignIn: Boolean(sms),
  supportEmail: settings.SUPPORT_EMAIL,
  termsUrl: settings.TERMS_URL,
  privacyUrl: settings.PRIVACY_URL,
});
