const password = 'fourmost-dev';

export const TEST_LOGINS = {
  pro: { name: 'Pro', email: 'pro@fourmost.test', password },
  free: { name: 'Free', email: 'free@fourmost.test', password },
  empty: { name: 'Empty', email: 'empty@fourmost.test', password },
};

export type LoginName = keyof typeof TEST_LOGINS;
