import dotenv from 'dotenv';
import { systemClock } from './src/clock.js';
import { createServer } from './src/createServer.js';
import { createPayPal } from './src/gateways/paypal.js';
import { createHttpSms } from './src/gateways/sms.js';
import { createSmtpMail } from './src/gateways/smtp.js';
import { createBufferedStdout, createLog } from './src/log.js';
import { runProgram } from './src/runProgram.js';
import { readSettings } from './src/settings.js';

await runProgram(async () => {
  dotenv.config({ quiet: true });
  const settings = readSettings(process.env);
  const log = createLog(createBufferedStdout());
  const server = await createServer({
    settings,
    log,
    clock: systemClock,
    mail: createSmtpMail(settings),
    sms: createHttpSms(settings),
    payments: createPayPal(settings),
  });
  await server.listen();
  log.info(`Pinfolk is listening on ${settings.HOST}:${settings.PORT}`);
  return server;
});
