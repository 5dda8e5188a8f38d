/** The only two places that the server hands a code to: a path of its own, and the phone app. */
export const CONSENT_RETURN = { web: '/mailbox/return', app: 'fourmost://mailbox/return' } as const;
