export { readTitle, withoutPhrases, type Phrase } from './readTitle';
