import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function launchOptions(extraArgs = []) {
  const executablePath =
    process.env.CHROMIUM_PATH || NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error('The browser tests need Chromium. Put it on PATH, or set CHROMIUM_PATH.');
  // The street map needs WebGL, which a machine with no graphics card draws in software.
  return { executablePath, args: ['--disable-gpu', '--enable-unsafe-swiftshader', '--disable-quic', ...extraArgs] };
}
