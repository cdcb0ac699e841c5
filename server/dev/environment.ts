/** The environment variables of the dev entry, tests and tools, with their local defaults. */
export const DEVELOPMENT_ENVIRONMENT = {
  DATABASE_URL: 'postgres://ritu:ritu@127.0.0.1:5432/ritu',
  SERVER_SECRET: 'development-secret-that-protects-nothing',
  SMTP_URL: 'smtp://127.0.0.1:1025',
  MAIL_FROM: 'Ritu <hello@ritu.test>',
  LOG_LEVEL: 'warn',
  MAX_REQUESTS_PER_MINUTE: '100000000',
  ...process.env,
};
