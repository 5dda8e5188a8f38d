export * from './decisions';
export * from './prompt';
export type { Answer, Proposal, Reply } from './reply';
export type { SentTask } from './taskLines';
