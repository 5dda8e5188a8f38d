// The server's side of the protocol, apart from where the rows are stored.
export * from './crud';
export * from './pages';
export * from './replay';
