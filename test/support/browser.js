import { execSync } from 'node:child_process';

export const launchOptions = {
  executablePath:
    process.env.CHROMIUM ??
    execSync('command -v chromium || command -v chromium-browser', { encoding: 'utf8' }).trim(),
  args: ['--disable-gpu', '--disable-quic'],
};

export const PHONE = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: 'en-GB',
  timezoneId: 'Europe/Berlin',
};
