export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export abstract class Mailer {
  abstract sendMail(mail: Mail): Promise<void>;
}
