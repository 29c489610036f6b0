export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  sendMessage(message: MailMessage): Promise<void>;
  close(): void;
}
