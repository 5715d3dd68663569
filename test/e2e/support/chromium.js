import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const ARGS = [
  // The street map needs WebGL, which a machine without a GPU renders in software.
  '--disable-gpu',
  '--enable-unsafe-swiftshader',
  '--disable-quic',
  // The first three start extra renderers for each window. This flag replaces Playwright's own, which has the others.
  '--disable-features=PreloadTopChromeWebUI,WebUIOmniboxPopup,WebUIOmniboxAimPopup,' +
    'AimEnabled,DestroyProfileOnBrowserClose,HttpsUpgrades,MediaRouter,NetworkTimeServiceQuerying,OptimizationHints,PaintHolding,PreconnectToSearch',
];

export function launchOptions(extraArgs = []) {
  const executablePath =
    process.env.CHROMIUM_PATH || EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error('The browser tests need Chromium. Put it on PATH, or set CHROMIUM_PATH.');
  return { executablePath, args: [...ARGS, ...extraArgs] };
}
