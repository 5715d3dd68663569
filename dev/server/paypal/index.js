export async function startPayPal(_options) {
  return { settings: {}, close: async () => {} };
}
