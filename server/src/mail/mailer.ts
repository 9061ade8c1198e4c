import {siteUrl, type Settings} from '../settings';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export type Mailer = (mail: Mail) => Promise<void>;

export function createMailer(settings: Settings): Mailer | undefined {
  const {smtpUrl, mailFrom} = settings;
  if (!smtpUrl) {
    return undefined;
  }
  return async mail => {
    const {createTransport} = await import('nodemailer');
    const from = mailFrom ?? `no-reply@${new URL(siteUrl(settings)).hostname}`;
    await createTransport(smtpUrl).sendMail({...mail, from});
  };
}
