/** A complete environment for a server on loopback, on any free port. */
export function localEnvironment(
  databaseUrl: string,
  smtpUrl: string,
): Record<string, string> {
  return {
    DATABASE_URL: databaseUrl,
    HOST: '127.0.0.1',
    PORT: '0',
    PUBLIC_URL: 'https://energy.example.com',
    SMTP_URL: smtpUrl,
    MAIL_FROM: 'Noonwatt <hello@example.com>',
    SUPPORT_PHONE: '+44 20 7946 0000',
    SUPPORT_SMS: '+44 7700 900000',
    SUPPORT_EMAIL: 'support@example.com',
    LOG_LEVEL: 'error',
  };
}
