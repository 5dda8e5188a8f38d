export { writeBackup, type AccountData } from './backup';
export { writeContactsCsv, writeTasksCsv } from './csv';
